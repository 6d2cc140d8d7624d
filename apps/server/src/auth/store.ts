export interface AuthStore {}
