import { and, eq, gt, isNull, lte, min, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { buildKeyset } from '../platform/database/keyset';
import { prepareBulkInsert, prepareBulkUpdate, type Connection } from '../platform/database/sql';
import type { MessageStore } from './store';
import { messages } from './tables';

export function createMessageStore(connection: Connection): MessageStore {
  const isUnread = isNull(messages.readAt);
  return {
    insertMessages: prepareBulkInsert(connection, messages),
    async findMessage(id) {
      const [message] = await connection.select().from(messages).where(eq(messages.id, id));
      return message;
    },
    listMessages(userId, page) {
      const keyset = buildKeyset(page, 'desc', messages.createdAt, messages.id);
      return connection
        .select()
        .from(messages)
        .where(and(eq(messages.userId, userId), keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
    countUnread: (userId) =>
      connection.$count(messages, and(eq(messages.userId, userId), isUnread)),
    async markRead(id, readAt) {
      await connection
        .update(messages)
        .set({ readAt })
        .where(and(eq(messages.id, id), isUnread));
    },
    async markReadThrough({ id, userId, createdAt }, readAt) {
      const isNotNewer = sql`(${messages.createdAt}, ${messages.id}) <= (${createdAt.toISOString()}, ${id})`;
      await connection
        .update(messages)
        .set({ readAt })
        .where(and(eq(messages.userId, userId), isNotNewer, isUnread));
    },

    async lockDueSms(now, limit) {
      // Row locks would let two workers each take a part of one user's messages.
      await connection.execute(sql`select pg_advisory_xact_lock(hashtext('sms_outbox'))`);
      const isDue = lte(messages.smsDueAt, now);
      const others = alias(messages, 'others');
      // PostgreSQL plans NOT EXISTS and IN as joins here, which scan every message for each batch.
      const isUserReady = connection
        .select({ isReady: sql`count(*) = 0` })
        .from(others)
        .where(and(eq(others.userId, messages.userId), gt(others.smsRetryAt, now)));
      const userIds = connection
        .select({ userId: messages.userId })
        .from(messages)
        .where(and(isDue, isUserReady))
        .orderBy(messages.smsDueAt)
        .limit(limit);
      return connection
        .select()
        .from(messages)
        .where(and(isDue, sql`${messages.userId} = any(array${userIds})`));
    },
    updateSmsStates: prepareBulkUpdate(connection, messages, {
      statementName: 'update_sms_states',
      keyNames: ['id'],
      columnNames: ['smsDueAt', 'smsRetryAt', 'smsAttemptCount'],
    }),
    async findOldestSmsDueAt() {
      const [row] = await connection.select({ dueAt: min(messages.smsDueAt) }).from(messages);
      return row?.dueAt ?? null;
    },
  };
}
