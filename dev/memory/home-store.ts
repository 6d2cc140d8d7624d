import type { HomeStore } from '@ponleu/server/home/store';
import type { MemoryTables } from './memory-tables';

export function createHomeStore(tables: MemoryTables): HomeStore {
  return {};
}
