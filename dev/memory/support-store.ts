import type { SupportStore } from '@ponleu/server/support/store';
import type { MemoryTables } from './memory-tables';

export function createSupportStore(tables: MemoryTables): SupportStore {
  return {};
}
