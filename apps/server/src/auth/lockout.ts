import { MINUTE_MS } from '@ponleu/rules';
import { Refusal } from '../platform/refusal';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_MS = 15 * MINUTE_MS;

export interface Lockout {
  failureCount: number;
  lockedUntil: Date | null;
}

export const NO_FAILURES: Lockout = { failureCount: 0, lockedUntil: null };

export function checkLockout({ lockedUntil }: Lockout, now: Date): void {
  if (lockedUntil === null || lockedUntil <= now) return;
  const remainingMs = lockedUntil.getTime() - now.getTime();
  throw new Refusal('too_many_wrong_codes', {
    values: { minutes: Math.ceil(remainingMs / MINUTE_MS) },
    retryAfterSeconds: Math.ceil(remainingMs / 1000),
  });
}

export function countFailure({ failureCount }: Lockout, now: Date): Lockout {
  return failureCount + 1 < MAX_FAILURE_COUNT
    ? { failureCount: failureCount + 1, lockedUntil: null }
    : { failureCount: 0, lockedUntil: new Date(now.getTime() + LOCKOUT_DURATION_MS) };
}
