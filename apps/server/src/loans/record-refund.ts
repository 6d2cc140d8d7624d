import type { Loan, RouteInput } from '@ponleu/contract';
import { formatUsd, parseCents } from '@ponleu/rules';
import type { UserContext } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { changeLoans } from './ledger';
import { checkDisbursed } from './payout-checks';
import { presentLoan } from './present-loan';

export function recordRefund(
  context: UserContext,
  { params, query, body: { amount, bankTxnId, reason } }: RouteInput<'recordRefund'>,
): Promise<Loan> {
  const amountCents = parseCents(amount);
  return changeLoans(
    context,
    { loanIds: [params.id], bankTxnIds: [bankTxnId], preview: query.preview },
    (ledger) => {
      const { loan, state } = ledger.getLoan(params.id);
      checkDisbursed(loan);
      ledger.bank.addTransaction({
        status: 'refund',
        loanId: loan.id,
        bankTxnId,
        amountCents,
        occurredAt: context.now,
        statement: null,
      });
      if (amountCents > state.refundDueCents) {
        throw new Refusal('refund_too_large', {
          field: 'amount',
          values: { amount: formatUsd(state.refundDueCents) },
        });
      }
      const snapshot = ledger.applyChange(loan.id, {
        journalKind: 'refund',
        entry: { kind: 'refund', amountCents, bankTxnId, reason },
        audit: { action: 'refund_recorded', details: { amountCents, bankTxnId, reason } },
        createMessage: () => ({ kind: 'refund_sent', amountCents }),
      });
      return presentLoan(snapshot);
    },
  );
}
