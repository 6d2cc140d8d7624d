import type { Connection } from '../platform/database/sql';
import type { NoticeStore } from './store';

export function createNoticeStore(connection: Connection): NoticeStore {
  return {};
}
