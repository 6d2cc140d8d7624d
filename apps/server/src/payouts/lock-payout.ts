import { checkAwaitingDisbursement } from '../loans/payout-checks';
import type { LoanRecord } from '../loans/tables';
import type { Context } from '../platform/context';
import { requireFound } from '../platform/refusal';

export async function lockPayout({ stores }: Context, loanId: string): Promise<LoanRecord> {
  const loan = requireFound((await stores.loans.lockLoans({ loanIds: [loanId] }))[0]);
  checkAwaitingDisbursement(loan);
  return loan;
}
