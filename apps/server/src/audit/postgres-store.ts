import { and, eq } from 'drizzle-orm';
import { buildKeyset } from '../platform/database/keyset';
import { prepareBulkInsert, type Connection } from '../platform/database/sql';
import type { AuditStore } from './store';
import { auditEvents } from './tables';

export function createAuditStore(connection: Connection): AuditStore {
  return {
    insertEvents: prepareBulkInsert(connection, auditEvents),
    listApplicationEvents(applicationId, page) {
      const keyset = buildKeyset(page, 'desc', auditEvents.at, auditEvents.id);
      return connection
        .select()
        .from(auditEvents)
        .where(and(eq(auditEvents.applicationId, applicationId), keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
  };
}
