import type { BorrowerStore } from '@ponleu/server/borrowers/store';
import type { MemoryTables } from './memory-tables';

export function createBorrowerStore(tables: MemoryTables): BorrowerStore {
  return {};
}
