export interface OperationStore {}
