import {
  formatDateTime,
  localizeValue,
  renderText,
  type LocalizedText,
  type RouteReply,
} from '@ponleu/contract';
import { addDays, getStartOfDay, MINUTE_MS } from '@ponleu/rules';
import { randomInt } from 'node:crypto';
import { runInTransaction, type Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { checkLockout } from './lockout';
import { hashCode, lockChallenge } from './phone-challenge';
import { appendSendTime, getNextSendTimeMs, RESEND_INTERVAL_MS } from './send-limits';
import type { CounterRecord } from './tables';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;

// The Khmer text must fit one UCS-2 segment of 70 characters.
const CODE_SMS: LocalizedText = {
  en: 'Your Ponleu sign-in code is {{code}}. Do not tell it to anyone.',
  km: 'លេខកូដផ្ទៀងផ្ទាត់ពន្លឺ៖ {{code}} សូមកុំប្រាប់អ្នកដទៃ។',
};

function buildDailyCounter({ today }: Context, count: number): CounterRecord {
  return { key: `sms:${today}`, count, expiresAt: getStartOfDay(addDays(today, 1)) };
}

function checkSendLimits(sendTimesMs: readonly number[], now: Date): void {
  const nextSendTimeMs = getNextSendTimeMs(sendTimesMs);
  const waitMs = nextSendTimeMs - now.getTime();
  if (waitMs <= 0) return;
  const retryAfterSeconds = Math.ceil(waitMs / 1000);
  const lastSendTimeMs = Math.max(...sendTimesMs);
  if (nextSendTimeMs === lastSendTimeMs + RESEND_INTERVAL_MS)
    throw new Refusal('code_just_sent', { retryAfterSeconds });
  // The message shows no seconds, so its time is rounded up to one at which a send is allowed.
  const retryAt = new Date(Math.ceil(nextSendTimeMs / MINUTE_MS) * MINUTE_MS);
  throw new Refusal('too_many_codes', {
    values: { time: localizeValue(retryAt, formatDateTime) },
    retryAfterSeconds,
  });
}

async function reserveSend(context: Context, phone: string): Promise<void> {
  const { services, stores, now } = context;
  const challenge = await lockChallenge(context, phone);
  checkLockout(challenge, now);
  checkSendLimits(challenge.sendTimesMs, now);
  await stores.auth.updateChallenge(phone, {
    sendTimesMs: appendSendTime(challenge.sendTimesMs, now.getTime()),
  });
  const counter = buildDailyCounter(context, 1);
  if ((await stores.auth.addToCounter(counter)) > services.dailySmsLimit) {
    services.logger.warn({ dailySmsLimit: services.dailySmsLimit }, 'Daily SMS limit reached');
    const retryAfterSeconds = Math.ceil((counter.expiresAt.getTime() - now.getTime()) / 1000);
    throw new Refusal('daily_sms_limit', { retryAfterSeconds });
  }
}

async function releaseSend(context: Context, phone: string): Promise<void> {
  const { stores, now } = context;
  const { sendTimesMs } = await lockChallenge(context, phone);
  await stores.auth.updateChallenge(phone, {
    sendTimesMs: sendTimesMs.filter((timeMs) => timeMs !== now.getTime()),
  });
  await stores.auth.addToCounter(buildDailyCounter(context, -1));
}

function storeCode(context: Context, phone: string, code: string): Promise<void> {
  return context.stores.auth.updateChallenge(phone, {
    codeHash: hashCode(context, phone, code),
    codeExpiresAt: new Date(context.now.getTime() + CODE_LIFETIME_MS),
  });
}

/** The gateway is called between transactions, so a slow one holds no lock or connection. */
export async function requestOtp(
  context: Context,
  phone: string,
): Promise<RouteReply<'requestOtp'>> {
  const { services, language } = context;
  await runInTransaction(context, (transaction) => reserveSend(transaction, phone));
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await services.sms.sendSms({ to: phone, text: renderText(CODE_SMS, language, { code }) });
  } catch (error) {
    services.logger.error({ err: error }, 'Sign-in SMS was not accepted by the gateway');
    await runInTransaction(context, (transaction) => releaseSend(transaction, phone));
    throw new Refusal('sms_unavailable');
  }
  await runInTransaction(context, (transaction) => storeCode(transaction, phone, code));
  return { resendInSeconds: RESEND_INTERVAL_MS / 1000, expiresInSeconds: CODE_LIFETIME_MS / 1000 };
}
