import { MESSAGE_WAITING_SMS } from '@ponleu/contract';
import { createMessageRecord } from '@ponleu/server/messages/queue-message';
import { sendDueSms } from '@ponleu/server/messages/send-due-sms';
import { generateId } from '@ponleu/server/platform/ids';
import type { UserClient } from '../../dev/scenario/user-client';
import type { TestServer } from './test-server';

/** Runs the SMS sender once, and returns what the gateway accepted during that run. */
export async function flushOutbox({ services }: TestServer) {
  const startIndex = services.sms.messages.length;
  await sendDueSms(services);
  return services.sms.messages.slice(startIndex).map(({ to, text }) => ({ to, text }));
}

export function buildExpectedSms({ phone, language }: UserClient) {
  return { to: phone, text: MESSAGE_WAITING_SMS[language] };
}

/** Newest first. */
export async function listInbox(borrower: UserClient) {
  return (await borrower.callRoute('listMessages', {})).items;
}

/** Queues one message for each element of `recipients`. */
export function queueMessages({ services }: TestServer, recipients: { id: string }[]) {
  const now = services.clock.getNow();
  const messages = recipients.map(({ id: userId }) =>
    createMessageRecord(
      { now },
      { userId, subjectId: generateId(), content: { kind: 'support_reply' } },
    ),
  );
  return services.database.runTransaction((stores) => stores.messages.insertMessages(messages));
}
