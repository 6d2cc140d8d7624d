import { getMessagePageKey, type MessageStore } from '@ponleu/server/messages/store';
import { messages, type MessageRecord } from '@ponleu/server/messages/tables';
import type { MemoryTables } from './memory-tables';
import { selectPage } from './select-page';

type OutboxRecord = MessageRecord & { smsDueAt: Date };

export function createMessageStore(tables: MemoryTables): MessageStore {
  function selectInbox(userId: string): MessageRecord[] {
    return tables.selectRows(messages, (row) => row.userId === userId);
  }

  function selectOutbox(): OutboxRecord[] {
    return tables
      .selectRows(messages)
      .filter((row): row is OutboxRecord => row.smsDueAt !== null)
      .sort((left, right) => left.smsDueAt.getTime() - right.smsDueAt.getTime());
  }

  function markRead(ids: string[], readAt: Date): void {
    tables.updateRows(messages, (row) => ids.includes(row.id) && row.readAt === null, { readAt });
  }

  return {
    insertMessages: async (rows) => tables.insertRows(messages, rows),
    findMessage: async (id) => tables.findRow(messages, (row) => row.id === id),
    listMessages: async (userId, page) =>
      selectPage(selectInbox(userId), page, 'desc', getMessagePageKey),
    countUnread: async (userId) => selectInbox(userId).filter((row) => row.readAt === null).length,
    markRead: async (id, readAt) => markRead([id], readAt),
    async markReadThrough(message, readAt) {
      const page = { after: getMessagePageKey(message), limit: Infinity };
      const older = selectPage(selectInbox(message.userId), page, 'desc', getMessagePageKey);
      markRead([message.id, ...older.map(({ id }) => id)], readAt);
    },

    async lockDueSms(now, limit) {
      const due = selectOutbox().filter(({ smsDueAt }) => smsDueAt <= now);
      const deferred = due.filter(({ smsRetryAt }) => smsRetryAt && smsRetryAt > now);
      const userIds = due
        .map(({ userId }) => userId)
        .filter((userId) => !deferred.some((row) => row.userId === userId))
        .slice(0, limit);
      return due.filter(({ userId }) => userIds.includes(userId));
    },
    async updateSmsStates(states) {
      for (const { id, smsDueAt, smsRetryAt, smsAttemptCount } of states) {
        tables.updateRows(messages, (row) => row.id === id, {
          smsDueAt,
          smsRetryAt,
          smsAttemptCount,
        });
      }
    },
    findOldestSmsDueAt: async () => selectOutbox()[0]?.smsDueAt ?? null,
  };
}
