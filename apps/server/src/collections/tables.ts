import type { ContactChannel } from '@ponleu/contract';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { loans } from '../loans/tables';
import { defineInstant } from '../platform/database/columns';
import { users } from '../users/tables';

export const contactLogs = pgTable(
  'contact_logs',
  {
    id: uuid('id').primaryKey(),
    loanId: uuid('loan_id')
      .notNull()
      .references(() => loans.id),
    borrowerId: uuid('borrower_id')
      .notNull()
      .references(() => users.id),
    agentId: uuid('agent_id')
      .notNull()
      .references(() => users.id),
    /** As it was at the time of the contact. */
    agentName: text('agent_name').notNull(),
    channel: text('channel').$type<ContactChannel>().notNull(),
    note: text('note').notNull(),
    /** The only column that changes: a call is logged before it is made. */
    outcome: text('outcome'),
    at: defineInstant('at').notNull(),
  },
  (table) => [index().on(table.loanId, table.at, table.id), index().on(table.borrowerId, table.at)],
);
export type ContactRecord = typeof contactLogs.$inferSelect;
