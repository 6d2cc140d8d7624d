import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstant } from '../platform/database/columns';
import { users } from '../users/tables';

const lockoutColumns = {
  failureCount: integer('failure_count').notNull(),
  lockedUntil: defineInstant('locked_until'),
};

/** The sign-in code and the limits of one phone number, whether or not it has an account. */
export const phoneChallenges = pgTable('phone_challenges', {
  phone: text('phone').primaryKey(),
  codeHash: text('code_hash'),
  codeExpiresAt: defineInstant('code_expires_at'),
  /** Epoch milliseconds of the latest sends, oldest first. */
  sendTimesMs: bigint('send_times_ms', { mode: 'number' }).array().notNull(),
  ...lockoutColumns,
  expiresAt: defineInstant('expires_at').notNull(),
});
export type ChallengeRecord = typeof phoneChallenges.$inferSelect;

export const authenticators = pgTable('authenticators', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id),
  encryptedSecret: text('encrypted_secret').notNull(),
  /** The TOTP time steps whose codes have been used and have not yet expired. */
  usedSteps: integer('used_steps').array().notNull(),
  ...lockoutColumns,
});
export type AuthenticatorRecord = typeof authenticators.$inferSelect;

/** One sign-in. Ending it deletes the row. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    createdAt: defineInstant('created_at').notNull(),
    expiresAt: defineInstant('expires_at').notNull(),
    secondFactorAt: defineInstant('second_factor_at'),
    lastUsedTokenHash: text('last_used_token_hash'),
  },
  (table) => [index().on(table.userId)],
);
export type SessionRecord = typeof sessions.$inferSelect;

/** Used tokens stay until their session ends, so that a reuse is recognized. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text('token_hash').primaryKey(),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** The token that was exchanged for this one. */
    parentHash: text('parent_hash'),
  },
  (table) => [index().on(table.sessionId)],
);
export type RefreshTokenRecord = typeof refreshTokens.$inferSelect;

/** Fixed-window counters that all servers share. Each key names its window. */
export const rateCounters = pgTable('rate_counters', {
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  expiresAt: defineInstant('expires_at').notNull(),
});
export type CounterRecord = typeof rateCounters.$inferSelect;
