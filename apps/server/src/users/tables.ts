import type { Language, Role } from '@ponleu/contract';
import { isNull } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineInstant } from '../platform/database/columns';

/** Rows are never deleted. A deleted account keeps its row, and its phone may sign up again. */
export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey(),
    phone: text('phone').notNull(),
    role: text('role').$type<Role>().notNull(),
    language: text('language').$type<Language>().notNull(),
    staffName: text('staff_name'),
    createdAt: defineInstant('created_at').notNull(),
    disabledAt: defineInstant('disabled_at'),
    deletedAt: defineInstant('deleted_at'),
  },
  (table) => [
    uniqueIndex('users_live_phone_index').on(table.phone).where(isNull(table.deletedAt)),
    index().on(table.phone),
  ],
);
export type UserRecord = typeof users.$inferSelect;
