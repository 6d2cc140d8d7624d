import type { MessageRecord } from './tables';

export interface MessageStore {
  insertMessages(messages: readonly MessageRecord[]): Promise<void>;
}
