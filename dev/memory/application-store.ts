import type { ApplicationStore } from '@ponleu/server/applications/store';
import type { MemoryTables } from './memory-tables';

export function createApplicationStore(tables: MemoryTables): ApplicationStore {
  return {};
}
