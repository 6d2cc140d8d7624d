import { isNotNull, isNull } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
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
    /** When the SMS first became due. Null once it is sent or dropped. */
    smsDueAt: defineInstant('sms_due_at'),
    /** The end of a worker's lease, or of the backoff after a failed attempt. */
    smsRetryAt: defineInstant('sms_retry_at'),
    smsAttemptCount: integer('sms_attempt_count').notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index('messages_unread_index').on(table.userId).where(isNull(table.readAt)),
    index().on(table.smsDueAt).where(isNotNull(table.smsDueAt)),
  ],
);
export type MessageRecord = typeof messages.$inferSelect;
export type MessageHeader = Pick<MessageRecord, 'id' | 'createdAt' | 'readAt'> &
  Pick<MessageContent, 'kind'>;
