import type { Connection } from '../platform/database/sql';
import type { AuthStore } from './store';

export function createAuthStore(connection: Connection): AuthStore {
  return {};
}
