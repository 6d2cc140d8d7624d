import type { DocumentKind } from '@ponleu/rules';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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

/** Files to erase. A row is deleted only after its file, so a crash leaves no orphan. */
export const fileErasures = pgTable(
  'file_erasures',
  {
    storagePath: text('storage_path').primaryKey(),
    dueAt: defineInstant('due_at').notNull(),
  },
  (table) => [index().on(table.dueAt)],
);
export type FileErasureRecord = typeof fileErasures.$inferSelect;

/** Each borrower's uploads on the last date on which they made any. */
export const uploadCounters = pgTable('upload_counters', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id),
  date: date('date').notNull(),
  uploadCount: integer('upload_count').notNull(),
});
export type UploadCounterRecord = typeof uploadCounters.$inferSelect;
