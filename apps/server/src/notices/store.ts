import type { LoanLabel } from '../loans/store';
import type { PageKey, PageRequest } from '../platform/pagination';
import type { NoticeRecord } from './tables';

export interface NoticeRow extends LoanLabel {
  notice: NoticeRecord;
}

export interface NoticeStore {
  findNotice(id: string): Promise<NoticeRecord | undefined>;
  findOpenNotices(loanIds: readonly string[]): Promise<NoticeRecord[]>;
  /** Oldest first. */
  listNotices(page: PageRequest): Promise<NoticeRow[]>;
  insertNotice(notice: NoticeRecord): Promise<void>;
  deleteNotices(loanIds: readonly string[]): Promise<void>;
}

export function getNoticePageKey({ notice }: NoticeRow): PageKey {
  return { at: notice.createdAt, id: notice.id };
}
