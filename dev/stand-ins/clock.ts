import type { Clock } from '@ponleu/server/platform/services';

export interface MovableClock extends Clock {
  setNow(now: Date): void;
}

/** A clock that changes only through setNow. */
export function createManualClock(start: Date): MovableClock {
  let current = start;
  return {
    getNow: () => current,
    setNow(now) {
      current = now;
    },
  };
}

/** A clock that ticks on from wherever it was set. */
export function createTickingClock(start: Date): MovableClock {
  let offsetMs = start.getTime() - Date.now();
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(now) {
      offsetMs = now.getTime() - Date.now();
    },
  };
}
