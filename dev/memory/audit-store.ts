import type { AuditStore } from '@ponleu/server/audit/store';
import { auditEvents } from '@ponleu/server/audit/tables';
import type { MemoryTables } from './memory-tables';

export function createAuditStore(tables: MemoryTables): AuditStore {
  return { insertEvents: async (rows) => tables.insertRows(auditEvents, rows) };
}
