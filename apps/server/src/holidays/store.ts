export interface HolidayStore {}
