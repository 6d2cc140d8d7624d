import type { KycStatus } from '@ponleu/contract';
import { boolean, date, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../users/tables';

/** The profile columns of which each application keeps a frozen copy. */
export const identityColumns = {
  fullName: text('full_name').notNull(),
  dob: date('dob').notNull(),
  idNumber: text('id_number').notNull(),
  idExpiry: date('id_expiry').notNull(),
  employer: text('employer').notNull(),
  monthlyIncomeCents: integer('monthly_income_cents').notNull(),
  abaAccountNo: text('aba_account_no').notNull(),
  abaHolderName: text('aba_holder_name').notNull(),
};

export const profiles = pgTable('profiles', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id),
  ...identityColumns,
  phoneOwnDeclared: boolean('phone_own_declared').notNull(),
  kycStatus: text('kyc_status').$type<KycStatus>().notNull(),
});
export type ProfileRecord = typeof profiles.$inferSelect;
export type Identity = Pick<ProfileRecord, keyof typeof identityColumns>;
