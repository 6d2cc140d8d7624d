import type { EntryKind, InstallmentStatus, LoanStatus, Pricing, TermMonths } from '@ponleu/rules';
import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { applications } from '../applications/tables';
import { defineInstant } from '../platform/database/columns';
import type { StatementDetails } from '../statements/statement-details';
import { users } from '../users/tables';

export const loans = pgTable(
  'loans',
  {
    id: uuid('id').primaryKey(),
    applicationId: uuid('application_id')
      .notNull()
      .unique()
      .references(() => applications.id),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    paymentRef: text('payment_ref').notNull().unique(),
    principalCents: integer('principal_cents').notNull(),
    termMonths: smallint('term_months').$type<TermMonths>().notNull(),
    pricing: jsonb('pricing').$type<Pricing>().notNull(),
    /** The full name frozen on the application. */
    borrowerName: text('borrower_name').notNull(),
    signedName: text('signed_name').notNull(),
    signedAt: defineInstant('signed_at').notNull(),

    /** The officer who is making the payout. */
    claimedBy: uuid('claimed_by'),
    claimedAt: defineInstant('claimed_at'),
    disbursedAt: defineInstant('disbursed_at'),
    bankTxnId: text('bank_txn_id'),
    cancelledAt: defineInstant('cancelled_at'),

    // The replay's results for the date figuresAsOf, stored for lists and reports.
    figuresAsOf: date('figures_as_of').notNull(),
    status: text('status').$type<LoanStatus>().notNull(),
    lateFeesCents: integer('late_fees_cents').notNull(),
    payoffCents: integer('payoff_cents').notNull(),
    nextChangeOn: date('next_change_on'),

    // These results change only with an entry, so they hold whether or not the nightly job ran.
    outstandingPrincipalCents: integer('outstanding_principal_cents').notNull(),
    refundDueCents: bigint('refund_due_cents', { mode: 'number' }).notNull(),
    nextDueDate: date('next_due_date'),
    overdueFrom: date('overdue_from'),
    settledOn: date('settled_on'),
    isSettledOnTime: boolean('is_settled_on_time').notNull(),
  },
  (table) => [
    // The columns after userId let Home skip the rows of settled loans.
    index('loans_borrower_index').on(
      table.userId,
      table.settledOn,
      table.isSettledOnTime,
      table.refundDueCents,
    ),
    index().on(table.nextChangeOn).where(isNotNull(table.nextChangeOn)),
    index().on(table.nextDueDate, table.id).where(isNotNull(table.nextDueDate)),
    index('loans_awaiting_index')
      .on(table.signedAt, table.id)
      .where(sql`${table.disbursedAt} is null and ${table.cancelledAt} is null`),
    index('loans_refund_due_index')
      .on(table.signedAt, table.id)
      .where(sql`${table.refundDueCents} > 0`),
    check('loans_amounts_check', sql`${table.payoffCents} >= 0 and ${table.refundDueCents} >= 0`),
  ],
);
export type LoanRecord = typeof loans.$inferSelect;

/** The replay's installments for the loan's figuresAsOf, stored for reports. */
export const installments = pgTable(
  'installments',
  {
    loanId: uuid('loan_id')
      .notNull()
      .references(() => loans.id),
    seq: smallint('seq').notNull(),
    dueDate: date('due_date'),
    amountDueCents: integer('amount_due_cents').notNull(),
    amountPaidCents: integer('amount_paid_cents').notNull(),
    lateFeeCents: integer('late_fee_cents').notNull(),
    status: text('status').$type<InstallmentStatus>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.loanId, table.seq] })],
);
export type InstallmentRecord = typeof installments.$inferSelect;

/** Payments, waivers, refunds and reversals. Append-only. */
export const loanEntries = pgTable(
  'loan_entries',
  {
    id: uuid('id').primaryKey(),
    loanId: uuid('loan_id')
      .notNull()
      .references(() => loans.id),
    kind: text('kind').$type<EntryKind>().notNull(),
    amountCents: integer('amount_cents').notNull(),
    /** For a payment, when the bank received it. */
    effectiveAt: defineInstant('effective_at').notNull(),
    effectiveOn: date('effective_on').notNull(),
    bankTxnId: text('bank_txn_id'),
    reversesEntryId: uuid('reverses_entry_id'),
    reason: text('reason'),
    recordedAt: defineInstant('recorded_at').notNull(),
    recordedBy: uuid('recorded_by'),
  },
  (table) => [
    index().on(table.loanId),
    index().on(table.recordedAt, table.id),
    uniqueIndex().on(table.reversesEntryId).where(isNotNull(table.reversesEntryId)),
    check('loan_entries_amount_check', sql`${table.amountCents} > 0`),
  ],
);
export type EntryRecord = typeof loanEntries.$inferSelect;

export type BankTransactionStatus =
  'disbursement' | 'payment' | 'refund' | 'unmatched' | 'dismissed';

/** One row for each bank transaction ID in use. The primary key makes each count once. */
export const bankTransactions = pgTable(
  'bank_transactions',
  {
    /** normalizeBankTxnId(bankTxnId) */
    key: text('key').primaryKey(),
    id: uuid('id').notNull(),
    bankTxnId: text('bank_txn_id').notNull(),
    status: text('status').$type<BankTransactionStatus>().notNull(),
    loanId: uuid('loan_id'),
    /** Hundredths of the currency, which is USD unless `statement` says otherwise. */
    amountCents: bigint('amount_cents', { mode: 'number' }).notNull(),
    /** Null for a statement row whose date is impossible. */
    occurredAt: defineInstant('occurred_at'),
    recordedAt: defineInstant('recorded_at').notNull(),
    /** Set on a credit that came from a bank statement. */
    statement: jsonb('statement').$type<StatementDetails>(),
  },
  (table) => [
    index('bank_transactions_receipts_index')
      .on(table.status, table.recordedAt, table.id)
      .where(sql`${table.loanId} is null`),
  ],
);
export type BankTransactionRecord = typeof bankTransactions.$inferSelect;
