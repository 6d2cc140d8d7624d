import type { PaymentNotice, RouteInput } from '@ponleu/contract';
import { parseCents } from '@ponleu/rules';
import type { UserContext } from '../platform/context';
import { generateId } from '../platform/ids';
import { Refusal } from '../platform/refusal';
import { presentNotice } from './present-notice';

export async function createNotice(
  { stores, actor, now }: UserContext,
  { params, body }: RouteInput<'createNotice'>,
): Promise<PaymentNotice> {
  const [loan] = await stores.loans.lockLoans({ loanIds: [params.id] });
  if (loan?.userId !== actor.id) throw new Refusal('not_found');
  if (loan.nextDueDate === null) throw new Refusal('nothing_to_pay');
  const notice = {
    id: generateId(),
    loanId: loan.id,
    amountCents: parseCents(body.amount),
    createdAt: now,
  };
  await stores.notices.deleteNotices([loan.id]);
  await stores.notices.insertNotice(notice);
  return presentNotice(notice);
}
