import type { Ledger } from './ledger';
import type { LoanSnapshot } from './snapshot';

/** Adds the disbursement of a loan that awaits one to a batch. */
export function postDisbursement(
  ledger: Ledger,
  loanId: string,
  bankTxnId: string,
  sentAt: Date,
): LoanSnapshot {
  const amountCents = ledger.getLoan(loanId).loan.principalCents;
  ledger.bank.addTransaction({
    status: 'disbursement',
    loanId,
    bankTxnId,
    amountCents,
    occurredAt: sentAt,
    statement: null,
  });
  return ledger.applyChange(loanId, {
    journalKind: 'disbursement',
    patch: { disbursedAt: sentAt, bankTxnId, claimedBy: null, claimedAt: null },
    audit: { action: 'disbursement_recorded', details: { amountCents, bankTxnId } },
    createMessage: () => ({ kind: 'loan_disbursed', amountCents }),
  });
}
