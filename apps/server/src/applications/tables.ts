import type { DeclineReason, Language } from '@ponleu/contract';
import type { ApplicationStatus, DocumentSlot, Pricing, TermMonths } from '@ponleu/rules';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { identityColumns } from '../borrowers/tables';
import { defineInstant } from '../platform/database/columns';
import { users } from '../users/tables';

export const applications = pgTable(
  'applications',
  {
    id: uuid('id').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    amountUsd: smallint('amount_usd').notNull(),
    termMonths: smallint('term_months').$type<TermMonths>().notNull(),
    /** May still be 'approved' after the offer expired. Read it through getApplicationStatus. */
    status: text('status').$type<ApplicationStatus>().notNull(),
    declineReason: text('decline_reason').$type<DeclineReason>(),
    submittedAt: defineInstant('submitted_at').notNull(),
    decidedAt: defineInstant('decided_at'),
    /** The officer who opened it first, and then the one who decided it. */
    reviewerId: uuid('reviewer_id').references(() => users.id),
    approvedAmountUsd: smallint('approved_amount_usd'),
    /** The prices at approval. */
    pricing: jsonb('pricing').$type<Pricing>(),
    ...identityColumns,
    /** The ten frozen photos. */
    documentIds: uuid('document_ids').array().notNull(),
    retakes: jsonb('retakes').$type<DocumentSlot[]>().notNull(),
  },
  (table) => [
    uniqueIndex('applications_one_open_index')
      .on(table.userId)
      .where(sql`${table.status} in ('submitted', 'under_review', 'approved')`),
    index('applications_queue_index')
      .on(table.submittedAt, table.id)
      .where(sql`${table.status} in ('submitted', 'under_review')`),
    // The last two columns let Home read only the index.
    index('applications_borrower_index').on(
      table.userId,
      table.submittedAt,
      table.id,
      table.status,
      table.decidedAt,
    ),
    index().on(table.idNumber),
    index().on(table.abaAccountNo),
    index().on(table.decidedAt),
  ],
);
export type ApplicationRecord = typeof applications.$inferSelect;

/** The exact text that the borrower signed. Append-only. The signature is on the loan. */
export const agreements = pgTable('agreements', {
  applicationId: uuid('application_id')
    .primaryKey()
    .references(() => applications.id),
  language: text('language').$type<Language>().notNull(),
  text: text('text').notNull(),
  sha256: text('sha256').notNull(),
});
export type AgreementRecord = typeof agreements.$inferSelect;
