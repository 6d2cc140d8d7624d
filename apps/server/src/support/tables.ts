import type { TicketStatus } from '@ponleu/contract';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstant } from '../platform/database/columns';
import { users } from '../users/tables';

interface TicketReply {
  id: string;
  officerId: string;
  message: string;
  /** An ISO 8601 timestamp. */
  createdAt: string;
}

export const supportTickets = pgTable(
  'support_tickets',
  {
    id: uuid('id').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    message: text('message').notNull(),
    status: text('status').$type<TicketStatus>().notNull(),
    createdAt: defineInstant('created_at').notNull(),
    /** Oldest first. They are few, and are only ever read with their ticket. */
    replies: jsonb('replies').$type<TicketReply[]>().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.status, table.createdAt, table.id),
  ],
);
export type TicketRecord = typeof supportTickets.$inferSelect;
