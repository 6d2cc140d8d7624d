export interface ApplicationStore {}
