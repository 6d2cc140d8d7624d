import type { HolidayStore } from '@ponleu/server/holidays/store';
import type { MemoryTables } from './memory-tables';

export function createHolidayStore(tables: MemoryTables): HolidayStore {
  return {};
}
