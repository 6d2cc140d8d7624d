import type { BookStore } from '@ponleu/server/books/store';
import type { MemoryTables } from './memory-tables';

export function createBookStore(tables: MemoryTables): BookStore {
  return {};
}
