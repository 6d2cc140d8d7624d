import type { Connection } from '../platform/database/sql';
import type { BookStore } from './store';

export function createBookStore(connection: Connection): BookStore {
  return {};
}
