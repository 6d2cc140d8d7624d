import { prepareBulkInsert, type Connection } from '../platform/database/sql';
import type { MessageStore } from './store';
import { messages } from './tables';

export function createMessageStore(connection: Connection): MessageStore {
  return { insertMessages: prepareBulkInsert(connection, messages) };
}
