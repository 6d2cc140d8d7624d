import type { RouteInput } from '@ponleu/contract';
import { recordAudit } from '../audit/record-audit';
import type { UserContext } from '../platform/context';
import { requireFound } from '../platform/refusal';

export async function dismissNotice(
  context: UserContext,
  { params }: RouteInput<'dismissNotice'>,
): Promise<void> {
  const { stores } = context;
  const { loanId } = requireFound(await stores.notices.findNotice(params.id));
  const loan = requireFound((await stores.loans.lockLoans({ loanIds: [loanId] }))[0]);
  // Read again under the lock: the borrower may have replaced the notice.
  const { amountCents } = requireFound(await stores.notices.findNotice(params.id));
  await stores.notices.deleteNotices([loanId]);
  await recordAudit(context, {
    action: 'notice_dismissed',
    borrowerId: loan.userId,
    applicationId: loan.applicationId,
    details: { amountCents },
  });
}
