import type { Database } from '../../stores';
import { readBatches } from '../read-batches';
import { getLoanId } from '../store';
import { BankVerifier } from './bank-verifier';
import { compareFigures } from './compare-figures';
import type { Difference } from './difference';
import { JournalVerifier } from './journal-verifier';
import { loadStoredLoans } from './stored-loans';

export interface VerificationSummary {
  loanCount: number;
  differenceCount: number;
}

/**
 * Replays every loan and compares what is stored with the result. It reads one snapshot, so the
 * servers may keep running, and holds one batch at a time.
 */
export function verifyBooks(
  database: Database,
  onDifference: (difference: Difference) => void,
): Promise<VerificationSummary> {
  return database.readSnapshot(async (stores) => {
    const summary = { loanCount: 0, differenceCount: 0 };
    const reportDifferences = (differences: Difference[]): void => {
      summary.differenceCount += differences.length;
      for (const difference of differences) onDifference(difference);
    };
    const journal = new JournalVerifier(stores.books);
    const bank = new BankVerifier(stores);

    for await (const loans of readBatches(getLoanId, (batch) => stores.books.listAllLoans(batch))) {
      const storedLoans = await loadStoredLoans(stores, loans);
      summary.loanCount += loans.length;
      const [journalDifferences, bankDifferences] = await Promise.all([
        journal.compareLoans(storedLoans),
        bank.compareLoans(storedLoans),
      ]);
      reportDifferences([
        ...storedLoans.flatMap(compareFigures),
        ...journalDifferences,
        ...bankDifferences,
      ]);
    }
    reportDifferences(await journal.compareRemainder());
    for await (const differences of bank.compareRemainder()) reportDifferences(differences);
    return summary;
  });
}
