import type { StatementStore } from '@ponleu/server/statements/store';
import type { MemoryTables } from './memory-tables';

export function createStatementStore(tables: MemoryTables): StatementStore {
  return {};
}
