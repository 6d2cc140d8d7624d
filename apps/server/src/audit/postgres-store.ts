import { prepareBulkInsert, type Connection } from '../platform/database/sql';
import type { AuditStore } from './store';
import { auditEvents } from './tables';

export function createAuditStore(connection: Connection): AuditStore {
  return { insertEvents: prepareBulkInsert(connection, auditEvents) };
}
