import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstant } from '../database/columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid('user_id').notNull(),
    key: text('key').notNull(),
    requestHash: text('request_hash').notNull(),
    /** Null for a route that answers 204. */
    replyJson: text('reply_json'),
    createdAt: defineInstant('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index().using('brin', table.createdAt),
  ],
);
export type IdempotencyRecord = typeof idempotencyKeys.$inferSelect;
