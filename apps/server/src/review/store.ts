export interface ReviewStore {}
