import type { Connection } from '../platform/database/sql';
import type { DocumentStore } from './store';

export function createDocumentStore(connection: Connection): DocumentStore {
  return {};
}
