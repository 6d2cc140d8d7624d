import type { Connection } from '../platform/database/sql';
import type { SupportStore } from './store';

export function createSupportStore(connection: Connection): SupportStore {
  return {};
}
