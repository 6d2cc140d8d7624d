export interface NoticeStore {}
