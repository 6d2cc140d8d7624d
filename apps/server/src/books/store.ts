export interface BookStore {}
