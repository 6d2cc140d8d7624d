import type { AuditRecord } from './tables';

export interface AuditStore {
  insertEvents(events: readonly AuditRecord[]): Promise<void>;
}
