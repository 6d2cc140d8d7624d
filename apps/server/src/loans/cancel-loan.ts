import type { Loan, RouteInput } from '@ponleu/contract';
import type { UserContext } from '../platform/context';
import { changeLoans } from './ledger';
import { checkAwaitingDisbursement, checkNotClaimedByOther } from './payout-checks';
import { presentLoan } from './present-loan';

export function cancelLoan(
  context: UserContext,
  { params, query, body }: RouteInput<'cancelLoan'>,
): Promise<Loan> {
  return changeLoans(context, { loanIds: [params.id], preview: query.preview }, async (ledger) => {
    const { loan } = ledger.getLoan(params.id);
    checkAwaitingDisbursement(loan);
    await checkNotClaimedByOther(context, loan);
    const snapshot = ledger.applyChange(loan.id, {
      patch: { cancelledAt: context.now, claimedBy: null, claimedAt: null },
      audit: { action: 'loan_cancelled', details: { reason: body.reason } },
      createMessage: () => ({ kind: 'loan_cancelled', amountCents: loan.principalCents }),
    });
    if (!query.preview) await context.stores.loans.deleteInstallments(loan.id);
    return presentLoan(snapshot);
  });
}
