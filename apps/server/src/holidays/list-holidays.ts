import { dateField, type Holiday, type Page, type RouteInput } from '@ponleu/contract';
import type { IsoDate } from '@ponleu/rules';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';

/** The cursor is the last date of the previous page. */
function parseCursor(cursor: string): IsoDate {
  const { data: date } = dateField.safeParse(cursor);
  if (!date) throw new Refusal('invalid_cursor');
  return date;
}

export async function listHolidays(
  { stores }: Context,
  { query: { cursor, limit, after } }: RouteInput<'listHolidays'>,
): Promise<Page<Holiday>> {
  const afterDate = cursor === undefined ? after : parseCursor(cursor);
  const rows = await stores.holidays.listHolidays(afterDate ?? null, limit + 1);
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: lastRow?.date ?? null };
}
