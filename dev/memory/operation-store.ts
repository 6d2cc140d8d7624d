import type { OperationStore } from '@ponleu/server/operations/store';
import type { MemoryTables } from './memory-tables';

export function createOperationStore(tables: MemoryTables): OperationStore {
  return {};
}
