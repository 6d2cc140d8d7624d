import type { Connection } from '../platform/database/sql';
import type { ApplicationStore } from './store';

export function createApplicationStore(connection: Connection): ApplicationStore {
  return {};
}
