export interface CollectionStore {}
