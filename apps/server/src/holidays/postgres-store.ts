import type { Connection } from '../platform/database/sql';
import type { HolidayStore } from './store';

export function createHolidayStore(connection: Connection): HolidayStore {
  return {};
}
