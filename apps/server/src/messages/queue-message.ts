import { getNextContactTime } from '@ponleu/rules';
import type { Context } from '../platform/context';
import { generateId } from '../platform/ids';
import type { MessageRecord } from './tables';

export type MessageInput = Pick<MessageRecord, 'userId' | 'subjectId' | 'content'>;

export function createMessageRecord(
  { now }: Pick<Context, 'now'>,
  { userId, subjectId, content }: MessageInput,
): MessageRecord {
  return {
    id: generateId(),
    userId,
    subjectId,
    content,
    createdAt: now,
    readAt: null,
    smsDueAt: getNextContactTime(now),
    smsRetryAt: null,
    smsAttemptCount: 0,
  };
}

/** Adds a message to the borrower's inbox and its SMS to the outbox, in the caller's transaction. */
export function queueMessage(context: Context, input: MessageInput): Promise<void> {
  return context.stores.messages.insertMessages([createMessageRecord(context, input)]);
}
