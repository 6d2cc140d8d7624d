import type { AuditStore } from '@ponleu/server/audit/store';
import { auditEvents } from '@ponleu/server/audit/tables';
import type { MemoryTables } from './memory-tables';
import { selectPage } from './select-page';

export function createAuditStore(tables: MemoryTables): AuditStore {
  return {
    insertEvents: async (rows) => tables.insertRows(auditEvents, rows),
    async listApplicationEvents(applicationId, page) {
      const events = tables.selectRows(
        auditEvents,
        (event) => event.applicationId === applicationId,
      );
      return selectPage(events, page, 'desc', (event) => event);
    },
  };
}
