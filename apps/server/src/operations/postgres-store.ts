import type { Connection } from '../platform/database/sql';
import type { OperationStore } from './store';

export function createOperationStore(connection: Connection): OperationStore {
  return {};
}
