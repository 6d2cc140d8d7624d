import type { Holiday, RouteInput } from '@ponleu/contract';
import { recordAudit } from '../audit/record-audit';
import type { UserContext } from '../platform/context';

export async function saveHoliday(
  context: UserContext,
  { params, body }: RouteInput<'saveHoliday'>,
): Promise<Holiday> {
  const holiday = { date: params.date, name: body.name };
  await Promise.all([
    context.stores.holidays.upsertHoliday(holiday),
    recordAudit(context, { action: 'holiday_saved', details: holiday }),
  ]);
  return holiday;
}
