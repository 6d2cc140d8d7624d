import type { MessageStore } from '@ponleu/server/messages/store';
import { messages } from '@ponleu/server/messages/tables';
import type { MemoryTables } from './memory-tables';

export function createMessageStore(tables: MemoryTables): MessageStore {
  return { insertMessages: async (rows) => tables.insertRows(messages, rows) };
}
