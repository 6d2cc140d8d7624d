import {
  ACCOUNTS,
  addAmounts,
  getLoanAccountAmounts,
  getUnmatchedReceiptAmounts,
  sumBy,
  ZERO_AMOUNTS,
  type AccountAmounts,
} from '@ponleu/rules';
import { getUnmatchedCents } from '../../loans/bank-register';
import type { LoanSnapshot } from '../../loans/snapshot';
import { readBatches } from '../read-batches';
import { getRecordedPageKey, type BookStore } from '../store';
import { compareRecords, type Difference } from './difference';

/** A loan's entries also move the receipts that were assigned to it or returned from it. */
function removeReceiptMovements(amounts: AccountAmounts): AccountAmounts {
  return addAmounts(amounts, getUnmatchedReceiptAmounts(amounts.unmatchedReceipts));
}

/** Compares the journal with each loan's replay, and then what remains with the receipts. */
export class JournalVerifier {
  private loanTotals: AccountAmounts = ZERO_AMOUNTS;

  constructor(private readonly store: BookStore) {}

  async compareLoans(snapshots: readonly LoanSnapshot[]): Promise<Difference[]> {
    const sums = await this.store.sumJournalByLoan(snapshots.map(({ loan }) => loan.id));
    const differences: Difference[] = [];
    for (const { loan, state } of snapshots) {
      const stored = removeReceiptMovements(sums.get(loan.id) ?? ZERO_AMOUNTS);
      const expected = getLoanAccountAmounts(state);
      this.loanTotals = addAmounts(this.loanTotals, stored);
      differences.push(...compareRecords(loan, 'journal', ACCOUNTS, { stored, expected }));
    }
    return differences;
  }

  /** Call after compareLoans has seen every loan. */
  async compareRemainder(): Promise<Difference[]> {
    const batches = readBatches(getRecordedPageKey, (page) =>
      this.store.listUnmatchedReceipts(page),
    );
    let unmatchedCents = 0;
    for await (const receipts of batches) unmatchedCents += sumBy(receipts, getUnmatchedCents);
    return compareRecords(null, 'journal', ACCOUNTS, {
      stored: await this.store.sumJournal({}),
      expected: addAmounts(this.loanTotals, getUnmatchedReceiptAmounts(unmatchedCents)),
    });
  }
}
