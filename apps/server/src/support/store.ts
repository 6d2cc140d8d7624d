export interface SupportStore {}
