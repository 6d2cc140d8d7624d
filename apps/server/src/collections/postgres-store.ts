import type { Connection } from '../platform/database/sql';
import type { CollectionStore } from './store';

export function createCollectionStore(connection: Connection): CollectionStore {
  return {};
}
