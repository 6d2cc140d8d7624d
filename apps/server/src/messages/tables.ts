import { isNotNull } from 'drizzle-orm';
import { index, jsonb, pgTable, smallint, uuid } from 'drizzle-orm/pg-core';
import { defineInstant } from '../platform/database/columns';
import type { MessageContent } from './message-content';

/** The inbox. A row whose smsDueAt is set is also in the SMS outbox. */
export const messages = pgTable(
  'messages',
  {
    id: uuid('id').primaryKey(),
    userId: uuid('user_id').notNull(),
    /** The application, loan or ticket that the message is about. */
    subjectId: uuid('subject_id').notNull(),
    content: jsonb('content').$type<MessageContent>().notNull(),
    createdAt: defineInstant('created_at').notNull(),
    readAt: defineInstant('read_at'),
    /** The time of the next attempt. Null once the SMS is sent or dropped. */
    smsDueAt: defineInstant('sms_due_at'),
    smsAttemptCount: smallint('sms_attempt_count').notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.smsDueAt).where(isNotNull(table.smsDueAt)),
  ],
);
export type MessageRecord = typeof messages.$inferSelect;
