import type { PageRequest } from '../platform/pagination';
import type { AuditRecord } from './tables';

export interface AuditStore {
  insertEvents(events: readonly AuditRecord[]): Promise<void>;
  /** Newest first. */
  listApplicationEvents(applicationId: string, page: PageRequest): Promise<AuditRecord[]>;
}
