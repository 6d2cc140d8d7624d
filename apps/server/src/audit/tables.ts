import type { AuditAction, AuditEvent } from '@ponleu/contract';
import { isNotNull } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstant } from '../platform/database/columns';

type ShownDetails = AuditEvent['details'];

/** The facts of an action. The audit trail shows those that are named here. */
export interface AuditDetails extends ShownDetails {
  amountCents?: number;
  [name: string]: string | number | null | undefined;
}

/** Append-only. It has no foreign keys, which would lock the officer's row on every payment. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: uuid('id').primaryKey(),
    at: defineInstant('at').notNull(),
    /** Null for the command line and the worker. */
    actorId: uuid('actor_id'),
    action: text('action').$type<AuditAction>().notNull(),
    borrowerId: uuid('borrower_id'),
    /** Also set on the events of the application's loan, so both show one trail. */
    applicationId: uuid('application_id'),
    details: jsonb('details').$type<AuditDetails>().notNull(),
  },
  (table) => [
    index().on(table.applicationId, table.at, table.id).where(isNotNull(table.applicationId)),
  ],
);
export type AuditRecord = typeof auditEvents.$inferSelect;
