import type { PageKey, PageRequest } from '../platform/pagination';
import type { MessageRecord } from './tables';

export type SmsState = Pick<MessageRecord, 'id' | 'smsDueAt' | 'smsRetryAt' | 'smsAttemptCount'>;

export interface MessageStore {
  insertMessages(messages: readonly MessageRecord[]): Promise<void>;
  findMessage(id: string): Promise<MessageRecord | undefined>;
  /** Newest first. */
  listMessages(userId: string, page: PageRequest): Promise<MessageRecord[]>;
  countUnread(userId: string): Promise<number>;
  /** Leaves an earlier readAt unchanged. */
  markRead(id: string, readAt: Date): Promise<void>;
  /** Like markRead, for `message` and every older message of the same user. */
  markReadThrough(message: MessageRecord, readAt: Date): Promise<void>;

  /**
   * Locks the outbox. Returns its oldest `limit` due messages, with their users' other due ones.
   * Skips a user who has a message whose smsRetryAt is after `now`.
   */
  lockDueSms(now: Date, limit: number): Promise<MessageRecord[]>;
  updateSmsStates(states: readonly SmsState[]): Promise<void>;
  /** Over all unsent SMS, so it lies in the future while they wait for contact hours. */
  findOldestSmsDueAt(): Promise<Date | null>;
}

export function getMessagePageKey(message: MessageRecord): PageKey {
  return { at: message.createdAt, id: message.id };
}
