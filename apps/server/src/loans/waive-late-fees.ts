import type { Loan, RouteInput } from '@ponleu/contract';
import { formatUsd, parseCents } from '@ponleu/rules';
import type { UserContext } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { changeLoans } from './ledger';
import { checkDisbursed } from './payout-checks';
import { presentLoan } from './present-loan';

export function waiveLateFees(
  context: UserContext,
  { params, query, body: { amount, reason } }: RouteInput<'waiveLateFees'>,
): Promise<Loan> {
  const amountCents = parseCents(amount);
  return changeLoans(context, { loanIds: [params.id], preview: query.preview }, (ledger) => {
    const { loan, state } = ledger.getLoan(params.id);
    checkDisbursed(loan);
    if (amountCents > state.waivableCents) {
      throw new Refusal('waiver_too_large', {
        field: 'amount',
        values: { amount: formatUsd(state.waivableCents) },
      });
    }
    const snapshot = ledger.applyChange(loan.id, {
      journalKind: 'waiver',
      entry: { kind: 'waiver', amountCents, reason },
      audit: { action: 'late_fees_waived', details: { amountCents, reason } },
      createMessage: ({ balanceCents }) => ({
        kind: 'late_fees_waived',
        amountCents,
        balanceCents,
      }),
    });
    return presentLoan(snapshot);
  });
}
