import type { DocumentStore } from '@ponleu/server/documents/store';
import type { MemoryTables } from './memory-tables';

export function createDocumentStore(tables: MemoryTables): DocumentStore {
  return {};
}
