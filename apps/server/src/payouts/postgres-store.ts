import type { Connection } from '../platform/database/sql';
import type { PayoutStore } from './store';

export function createPayoutStore(connection: Connection): PayoutStore {
  return {};
}
