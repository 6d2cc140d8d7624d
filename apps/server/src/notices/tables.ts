import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { loans } from '../loans/tables';
import { defineInstant } from '../platform/database/columns';

/** Open notices only: closing one deletes its row. */
export const paymentNotices = pgTable(
  'payment_notices',
  {
    id: uuid('id').primaryKey(),
    loanId: uuid('loan_id')
      .notNull()
      .unique()
      .references(() => loans.id),
    amountCents: integer('amount_cents').notNull(),
    createdAt: defineInstant('created_at').notNull(),
  },
  (table) => [index().on(table.createdAt, table.id)],
);
export type NoticeRecord = typeof paymentNotices.$inferSelect;
