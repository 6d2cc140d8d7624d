import type { RouteInput } from '@ponleu/contract';
import { recordAudit } from '../audit/record-audit';
import type { UserContext } from '../platform/context';
import { requireFound } from '../platform/refusal';

export async function deleteHoliday(
  context: UserContext,
  { params }: RouteInput<'deleteHoliday'>,
): Promise<void> {
  const holiday = requireFound(await context.stores.holidays.deleteHoliday(params.date));
  await recordAudit(context, { action: 'holiday_deleted', details: holiday });
}
