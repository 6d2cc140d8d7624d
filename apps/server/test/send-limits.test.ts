import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ponleu/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { appendSendTime, getNextSendTimeMs } from '../src/auth/send-limits';

test('a send is allowed exactly when a count of all earlier sends is within every limit', () => {
  const gapMs = fc.oneof(
    fc.constantFrom(0, MINUTE_MS, HOUR_MS),
    fc.nat(5 * MINUTE_MS),
    fc.nat(4 * HOUR_MS),
  );
  fc.assert(
    fc.property(fc.array(gapMs, { minLength: 60, maxLength: 60 }), (gapsMs) => {
      const allTimesMs: number[] = [];
      let storedTimesMs: number[] = [];
      let nowMs = 0;
      const countWithin = (windowMs: number) =>
        allTimesMs.filter((timeMs) => nowMs - timeMs < windowMs).length;
      for (const gap of gapsMs) {
        nowMs += gap;
        const isAllowed =
          countWithin(MINUTE_MS) < 1 && countWithin(HOUR_MS) < 5 && countWithin(DAY_MS) < 10;
        expect(getNextSendTimeMs(storedTimesMs) <= nowMs).toBe(isAllowed);
        if (!isAllowed) continue;
        allTimesMs.push(nowMs);
        storedTimesMs = appendSendTime(storedTimesMs, nowMs);
      }
    }),
  );
});
