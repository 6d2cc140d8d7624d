import type { HolidayStore } from '@ponleu/server/holidays/store';
import { holidays } from '@ponleu/server/holidays/tables';
import type { MemoryTables } from './memory-tables';

export function createHolidayStore(tables: MemoryTables): HolidayStore {
  return {
    findHolidayDates: async () => new Set(tables.selectRows(holidays).map(({ date }) => date)),
    listHolidays: async (afterDate, limit) =>
      tables
        .selectRows(holidays, ({ date }) => !afterDate || date > afterDate)
        .sort((left, right) => left.date.localeCompare(right.date))
        .slice(0, limit),
    async upsertHoliday(holiday) {
      tables.deleteRows(holidays, ({ date }) => date === holiday.date);
      tables.insertRows(holidays, [holiday]);
    },
    async deleteHoliday(date) {
      const holiday = tables.findRow(holidays, (row) => row.date === date);
      tables.deleteRows(holidays, (row) => row === holiday);
      return holiday;
    },
  };
}
