export interface PayoutStore {}
