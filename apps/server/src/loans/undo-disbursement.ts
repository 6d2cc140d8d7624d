import type { Loan, RouteInput } from '@ponleu/contract';
import { getEffectiveEntries } from '@ponleu/rules';
import type { UserContext } from '../platform/context';
import { Refusal, requireFound } from '../platform/refusal';
import { changeLoans } from './ledger';
import { checkDisbursed } from './payout-checks';
import { presentLoan } from './present-loan';

export async function undoDisbursement(
  context: UserContext,
  { params, query, body }: RouteInput<'undoDisbursement'>,
): Promise<Loan> {
  // The loan is read under its lock first, because the batch needs its bank transaction ID.
  const loanIds = [params.id];
  const loan = requireFound((await context.stores.loans.lockLoans({ loanIds }))[0]);
  checkDisbursed(loan);
  const { bankTxnId, principalCents: amountCents } = loan;
  return changeLoans(
    context,
    { loanIds, bankTxnIds: [bankTxnId], preview: query.preview },
    (ledger) => {
      if (getEffectiveEntries(ledger.getLoan(loan.id).entries).length > 0)
        throw new Refusal('loan_has_entries');
      ledger.bank.releaseTransaction(bankTxnId);
      const snapshot = ledger.applyChange(loan.id, {
        journalKind: 'disbursement_undone',
        patch: { disbursedAt: null, bankTxnId: null },
        audit: {
          action: 'disbursement_undone',
          details: { amountCents, bankTxnId, reason: body.reason },
        },
        createMessage: () => ({ kind: 'disbursement_undone', amountCents }),
      });
      return presentLoan(snapshot);
    },
  );
}
