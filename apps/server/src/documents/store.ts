export interface DocumentStore {}
