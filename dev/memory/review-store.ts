import type { ReviewStore } from '@ponleu/server/review/store';
import type { MemoryTables } from './memory-tables';

export function createReviewStore(tables: MemoryTables): ReviewStore {
  return {};
}
