export interface HomeStore {}
