import type { Loan } from '@ponleu/contract';
import type { LoanEntry } from '@/components/loan/entries-card';
import type { CorrectionRouteName } from '@/hooks/use-corrections';

export type CorrectionKind = 'reversal' | 'waiver' | 'refund' | 'undo';

export interface Correction {
  kind: CorrectionKind;
  routeName: CorrectionRouteName;
  /** The ID in the route's path: an entry's for a reversal, and otherwise the loan's. */
  targetId: string;
  /** The amount to reverse or undo, or the most that can be waived or refunded. */
  amount: string;
  /** The bank transaction ID that the correction releases. */
  bankTxnId?: string | null;
}

export function createReversal(entry: LoanEntry): Correction {
  const { id: targetId, amount, bankTxnId } = entry;
  const routeName = 'kind' in entry ? 'reverseAdjustment' : 'reversePayment';
  return { kind: 'reversal', routeName, targetId, amount, bankTxnId };
}

/** The corrections to the loan as a whole that the server would consider now. */
export function listLoanCorrections(loan: Loan): Correction[] {
  const { id: targetId, refundDue, waivableAmount, principal, bankTxnId } = loan;
  const hasEntries = [...loan.payments, ...loan.adjustments].some((entry) => !entry.reversedAt);
  const corrections: Correction[] = [];
  if (refundDue !== '0.00') {
    corrections.push({ kind: 'refund', routeName: 'recordRefund', targetId, amount: refundDue });
  }
  if (waivableAmount !== '0.00') {
    corrections.push({
      kind: 'waiver',
      routeName: 'waiveLateFees',
      targetId,
      amount: waivableAmount,
    });
  }
  if (loan.disbursedAt !== null && !hasEntries) {
    corrections.push({
      kind: 'undo',
      routeName: 'undoDisbursement',
      targetId,
      amount: principal,
      bankTxnId,
    });
  }
  return corrections;
}
