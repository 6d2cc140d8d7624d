import type { DocumentKind } from '@ponleu/rules';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstant } from '../platform/database/columns';
import { users } from '../users/tables';

export const documents = pgTable(
  'documents',
  {
    id: uuid('id').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    kind: text('kind').$type<DocumentKind>().notNull(),
    monthCovered: date('month_covered'),
    storagePath: text('storage_path').notNull(),
    uploadedAt: defineInstant('uploaded_at').notNull(),
    /** Set when a newer photo fills the slot while an application still holds this one. */
    replacedAt: defineInstant('replaced_at'),
  },
  (table) => [index().on(table.userId)],
);
export type DocumentRecord = typeof documents.$inferSelect;
