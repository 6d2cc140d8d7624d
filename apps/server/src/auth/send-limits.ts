import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ponleu/rules';

export const RESEND_INTERVAL_MS = MINUTE_MS;

/** Sliding windows on the sign-in codes that one phone number receives. */
const SEND_LIMITS = [
  { maxCount: 1, windowMs: RESEND_INTERVAL_MS },
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: DAY_MS },
];

/** The earliest time of the next send, given the earlier sends in ascending order. */
export function getNextSendTimeMs(sendTimesMs: readonly number[]): number {
  return Math.max(
    ...SEND_LIMITS.map(
      ({ maxCount, windowMs }) => (sendTimesMs.at(-maxCount) ?? -Infinity) + windowMs,
    ),
  );
}

/** Also drops the sends that no window covers any more. */
export function appendSendTime(sendTimesMs: readonly number[], nowMs: number): number[] {
  return [...sendTimesMs.filter((timeMs) => timeMs > nowMs - DAY_MS), nowMs];
}
