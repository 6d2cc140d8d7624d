import { MESSAGE_WAITING_SMS } from '@ponleu/contract';
import { getNextContactTime, MINUTE_MS } from '@ponleu/rules';
import { createContext } from '../platform/context';
import type { Services } from '../platform/services';
import { planSms, type PlannedSms } from './plan-sms';
import type { SmsState } from './store';
import type { MessageRecord } from './tables';

/** Also the number of concurrent gateway requests. */
const BATCH_SIZE = 50;
/** Longer than the gateway's timeout, so that only a dead worker's lease expires. */
export const SMS_LEASE_MS = MINUTE_MS;
const MIN_BACKOFF_MS = 5_000;
export const MAX_SMS_BACKOFF_MS = MINUTE_MS;

interface Failure {
  messageIds: string[];
  error: unknown;
}

function isContactTime({ clock }: Services): boolean {
  const now = clock.getNow();
  return getNextContactTime(now) <= now;
}

function leaseDueMessages({ database, clock }: Services): Promise<MessageRecord[]> {
  return database.runTransaction(async (stores) => {
    const now = clock.getNow();
    const smsRetryAt = new Date(now.getTime() + SMS_LEASE_MS);
    const messages = (await stores.messages.lockDueSms(now, BATCH_SIZE)).map((message) => ({
      ...message,
      smsRetryAt,
      smsAttemptCount: message.smsAttemptCount + 1,
    }));
    await stores.messages.updateSmsStates(messages);
    return messages;
  });
}

/** Null once the gateway has accepted the SMS. */
async function deliverSms(
  { sms }: Services,
  { recipient, messageIds }: PlannedSms,
): Promise<Failure | null> {
  try {
    await sms.sendSms({ to: recipient.phone, text: MESSAGE_WAITING_SMS[recipient.language] });
    return null;
  } catch (error) {
    return { messageIds, error };
  }
}

function getNextSmsState(message: MessageRecord, failures: Failure[], now: Date): SmsState {
  const hasFailed = failures.some(({ messageIds }) => messageIds.includes(message.id));
  if (!hasFailed) return { ...message, smsDueAt: null, smsRetryAt: null };
  const backoffMs = Math.min(
    MIN_BACKOFF_MS * 2 ** (message.smsAttemptCount - 1),
    MAX_SMS_BACKOFF_MS,
  );
  return { ...message, smsRetryAt: new Date(now.getTime() + backoffMs) };
}

/**
 * Sends due SMS in batches until none is left, the gateway rejects a whole batch, contact hours
 * end or `signal` aborts. Each batch is leased in one short transaction and settled in another, so
 * any number of workers may run this. Delivery is at least once: if a worker dies between the two,
 * its batch is sent again when the lease expires.
 */
export async function sendDueSms(services: Services, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted && isContactTime(services)) {
    const messages = await leaseDueMessages(services);
    if (messages.length === 0) return;
    const planned = await planSms(createContext(services), messages);
    // Contact hours can end during the queries above.
    if (!isContactTime(services)) return;

    const results = await Promise.all(planned.map((sms) => deliverSms(services, sms)));
    const failures = results.filter((result) => result !== null);
    const now = services.clock.getNow();
    const states = messages.map((message) => getNextSmsState(message, failures, now));
    await services.database.runTransaction((stores) => stores.messages.updateSmsStates(states));

    const failedCount = failures.length;
    if (failedCount === 0) continue;
    services.logger.warn({ err: failures[0]?.error, failedCount }, 'SMS delivery failed');
    if (failedCount === planned.length) return;
  }
}
