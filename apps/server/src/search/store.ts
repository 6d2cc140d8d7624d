export interface SearchStore {}
