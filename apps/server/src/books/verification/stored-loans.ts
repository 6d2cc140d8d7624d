import { createSnapshot, groupByLoanId, type LoanSnapshot } from '../../loans/snapshot';
import type { EntryRecord, InstallmentRecord, LoanRecord } from '../../loans/tables';
import type { Stores } from '../../stores';

/** A loan's stored rows, with the replay that they must equal. */
export interface StoredLoan extends LoanSnapshot {
  installments: readonly InstallmentRecord[];
}

/**
 * Replays to the loan's own figuresAsOf and not to today, so neither a missed nightly job nor this
 * process's clock causes a difference. An entry after that date, which the server never stores,
 * moves the date so that the entry is not ignored.
 */
function replayStoredLoan(loan: LoanRecord, entries: readonly EntryRecord[]): LoanSnapshot {
  const lastEntryDate = entries
    .map((entry) => entry.effectiveOn)
    .sort()
    .at(-1);
  try {
    return createSnapshot(loan, entries, lastEntryDate ?? loan.figuresAsOf);
  } catch (cause) {
    throw new Error(
      `Cannot replay a loan from its stored terms: loanId=${loan.id}, paymentRef=${loan.paymentRef}`,
      { cause },
    );
  }
}

export async function loadStoredLoans(
  stores: Stores,
  loans: readonly LoanRecord[],
): Promise<StoredLoan[]> {
  const loanIds = loans.map(({ id }) => id);
  const [entries, installments] = await Promise.all([
    stores.loans.findEntries(loanIds).then(groupByLoanId),
    stores.books.findInstallments(loanIds).then(groupByLoanId),
  ]);
  return loans.map((loan) => ({
    ...replayStoredLoan(loan, entries.get(loan.id) ?? []),
    installments: installments.get(loan.id) ?? [],
  }));
}
