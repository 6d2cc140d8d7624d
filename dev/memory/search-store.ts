import type { SearchStore } from '@ponleu/server/search/store';
import type { MemoryTables } from './memory-tables';

export function createSearchStore(tables: MemoryTables): SearchStore {
  return {};
}
