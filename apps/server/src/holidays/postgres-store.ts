import { eq, gt } from 'drizzle-orm';
import type { Connection } from '../platform/database/sql';
import type { HolidayStore } from './store';
import { holidays } from './tables';

export function createHolidayStore(connection: Connection): HolidayStore {
  const selectDates = connection
    .select({ date: holidays.date })
    .from(holidays)
    .prepare('select_holiday_dates');
  return {
    findHolidayDates: async () => new Set((await selectDates.execute()).map(({ date }) => date)),
    listHolidays: (afterDate, limit) =>
      connection
        .select()
        .from(holidays)
        .where(afterDate ? gt(holidays.date, afterDate) : undefined)
        .orderBy(holidays.date)
        .limit(limit),
    async upsertHoliday(holiday) {
      await connection
        .insert(holidays)
        .values(holiday)
        .onConflictDoUpdate({ target: holidays.date, set: { name: holiday.name } });
    },
    async deleteHoliday(date) {
      const [holiday] = await connection
        .delete(holidays)
        .where(eq(holidays.date, date))
        .returning();
      return holiday;
    },
  };
}
