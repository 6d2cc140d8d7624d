import type { JournalKind } from '@ponleu/contract';
import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstant } from '../platform/database/columns';

/** Append-only. One row is one entry, with a column of cents for each account: debits are positive. */
export const journalEntries = pgTable(
  'journal_entries',
  {
    id: uuid('id').primaryKey(),
    postedAt: defineInstant('posted_at').notNull(),
    kind: text('kind').$type<JournalKind>().notNull(),
    loanId: uuid('loan_id'),
    bankTxnId: text('bank_txn_id'),
    bank: bigint('bank', { mode: 'number' }).notNull(),
    loansReceivable: integer('loans_receivable').notNull(),
    interestIncome: integer('interest_income').notNull(),
    serviceFeeIncome: integer('service_fee_income').notNull(),
    lateFeeIncome: integer('late_fee_income').notNull(),
    refundsOwed: integer('refunds_owed').notNull(),
    unmatchedReceipts: bigint('unmatched_receipts', { mode: 'number' }).notNull(),
  },
  (table) => [
    index().on(table.loanId),
    index().on(table.postedAt, table.id),
    check(
      'journal_entries_balanced_check',
      sql`${table.bank} + ${table.loansReceivable} + ${table.interestIncome} + ${table.serviceFeeIncome} + ${table.lateFeeIncome} + ${table.refundsOwed} + ${table.unmatchedReceipts} = 0`,
    ),
  ],
);
export type JournalRecord = typeof journalEntries.$inferSelect;
