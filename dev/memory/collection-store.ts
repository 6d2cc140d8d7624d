import type { CollectionStore } from '@ponleu/server/collections/store';
import type { MemoryTables } from './memory-tables';

export function createCollectionStore(tables: MemoryTables): CollectionStore {
  return {};
}
