import type { Connection } from '../platform/database/sql';
import type { SearchStore } from './store';

export function createSearchStore(connection: Connection): SearchStore {
  return {};
}
