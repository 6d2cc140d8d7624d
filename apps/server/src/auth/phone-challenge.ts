import { DAY_MS } from '@ponleu/rules';
import { timingSafeEqual } from 'node:crypto';
import type { Context } from '../platform/context';
import { computeKeyedHash } from './keys';
import { NO_FAILURES } from './lockout';
import type { ChallengeRecord } from './tables';

/** Serializes the sends and tries of one number. Take this lock before the user's. */
export function lockChallenge({ stores, now }: Context, phone: string): Promise<ChallengeRecord> {
  return stores.auth.lockChallenge({
    phone,
    codeHash: null,
    codeExpiresAt: null,
    sendTimesMs: [],
    ...NO_FAILURES,
    expiresAt: new Date(now.getTime() + DAY_MS),
  });
}

export function hashCode({ services }: Context, phone: string, code: string): string {
  return computeKeyedHash(services.authSecret, 'sign-in-code', `${phone}:${code}`);
}

export function isCodeValid(
  context: Context,
  { phone, codeHash, codeExpiresAt }: ChallengeRecord,
  code: string,
): boolean {
  if (codeHash === null || codeExpiresAt === null || codeExpiresAt <= context.now) return false;
  return timingSafeEqual(Buffer.from(codeHash), Buffer.from(hashCode(context, phone, code)));
}
