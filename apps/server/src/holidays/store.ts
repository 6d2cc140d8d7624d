import type { IsoDate } from '@ponleu/rules';
import type { HolidayRecord } from './tables';

export interface HolidayStore {
  findHolidayDates(): Promise<Set<IsoDate>>;
  /** Ordered by date, starting after `afterDate`. */
  listHolidays(afterDate: IsoDate | null, limit: number): Promise<HolidayRecord[]>;
  upsertHoliday(holiday: HolidayRecord): Promise<void>;
  /** Returns the deleted row. */
  deleteHoliday(date: IsoDate): Promise<HolidayRecord | undefined>;
}
