import type { NoticeStore } from '@ponleu/server/notices/store';
import type { MemoryTables } from './memory-tables';

export function createNoticeStore(tables: MemoryTables): NoticeStore {
  return {};
}
