import type { HolidayRecord } from '@ponleu/server/holidays/tables';
import { readFileSync } from 'node:fs';

const MIGRATION_URL = new URL(
  '../../apps/server/migrations/0001_triggers_and_holidays.sql',
  import.meta.url,
);
const ROW_PATTERN = /\('(\d{4}-\d{2}-\d{2})', '(.+)'\)/g;

/** The rows that the migration inserts, so that both databases start with the same holidays. */
export function readInitialHolidays(): HolidayRecord[] {
  const rows = readFileSync(MIGRATION_URL, 'utf8').matchAll(ROW_PATTERN);
  return Array.from(rows, ([, date = '', name = '']) => ({
    date,
    name: name.replaceAll("''", "'"),
  }));
}
