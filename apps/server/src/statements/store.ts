export interface StatementStore {}
