export interface BorrowerStore {}
