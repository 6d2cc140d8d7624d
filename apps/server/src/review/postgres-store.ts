import type { Connection } from '../platform/database/sql';
import type { ReviewStore } from './store';

export function createReviewStore(connection: Connection): ReviewStore {
  return {};
}
