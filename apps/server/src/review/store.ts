import type { ApplicationRecord } from '../applications/tables';
import type { PageKey, PageRequest } from '../platform/pagination';

export interface ReviewStore {
  /** Oldest first. */
  listUndecidedApplications(page: PageRequest): Promise<ApplicationRecord[]>;
}

export function getQueuePageKey({ submittedAt, id }: ApplicationRecord): PageKey {
  return { at: submittedAt, id };
}
