import type { Connection } from '../platform/database/sql';
import type { StatementStore } from './store';

export function createStatementStore(connection: Connection): StatementStore {
  return {};
}
