import { addDays, getStartOfDay, type IsoDate } from '@ponleu/rules';
import type { TimeRange } from './store';

/** From the start of `from` to the end of `to`, in Cambodia time. */
export function getTimeRange({ from, to }: { from?: IsoDate; to?: IsoDate }): TimeRange {
  return {
    start: from === undefined ? undefined : getStartOfDay(from),
    end: to === undefined ? undefined : getStartOfDay(addDays(to, 1)),
  };
}
