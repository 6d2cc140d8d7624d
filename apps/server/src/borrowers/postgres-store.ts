import type { Connection } from '../platform/database/sql';
import type { BorrowerStore } from './store';

export function createBorrowerStore(connection: Connection): BorrowerStore {
  return {};
}
