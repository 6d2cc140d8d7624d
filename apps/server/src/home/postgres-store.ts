import type { Connection } from '../platform/database/sql';
import type { HomeStore } from './store';

export function createHomeStore(connection: Connection): HomeStore {
  return {};
}
