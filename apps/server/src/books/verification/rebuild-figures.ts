import { createAuditRecord } from '../../audit/record-audit';
import { getInstallmentRecords, getLoanFigures } from '../../loans/figures';
import type { LoanRecord } from '../../loans/tables';
import type { Services } from '../../platform/services';
import type { Stores } from '../../stores';
import { readBatches } from '../read-batches';
import { getLoanId } from '../store';
import { compareFigures } from './compare-figures';
import type { Difference } from './difference';
import { loadStoredLoans, type StoredLoan } from './stored-loans';

async function findDifferingLoans(stores: Stores, loans: LoanRecord[]): Promise<StoredLoan[]> {
  const storedLoans = await loadStoredLoans(stores, loans);
  return storedLoans.filter((storedLoan) => compareFigures(storedLoan).length > 0);
}

/** Compares again under the loan's lock, because a payment may have committed since the scan. */
async function rebuildLoan(stores: Stores, loanId: string, now: Date): Promise<Difference[]> {
  const lockedLoans = await stores.loans.lockLoans({ loanIds: [loanId] });
  const [storedLoan] = await findDifferingLoans(stores, lockedLoans);
  if (!storedLoan) return [];
  const { loan, state } = storedLoan;
  const differences = compareFigures(storedLoan);
  const changes = differences
    .map(({ field, stored, expected }) => `${field}: ${stored} -> ${expected}`)
    .join('; ');

  await stores.loans.updateLoans([{ ...loan, ...getLoanFigures(state, loan.pricing) }]);
  await stores.loans.deleteInstallments(loan.id);
  await stores.loans.insertInstallments(getInstallmentRecords(loan.id, state));
  await stores.audit.insertEvents([
    createAuditRecord(
      { actor: null, now },
      {
        action: 'figures_rebuilt',
        borrowerId: loan.userId,
        applicationId: loan.applicationId,
        details: { changes },
      },
    ),
  ]);
  return differences;
}

/**
 * Rewrites the stored figures and installments that differ from the replay, and returns how many
 * loans it changed. Entries, the journal and bank transactions are source records and never change.
 */
export async function rebuildFigures(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  onRebuilt: (difference: Difference) => void,
): Promise<number> {
  const { stores } = database;
  let rebuiltCount = 0;
  for await (const loans of readBatches(getLoanId, (batch) => stores.books.listAllLoans(batch))) {
    for (const { loan } of await findDifferingLoans(stores, loans)) {
      const differences = await database.runTransaction((transaction) =>
        rebuildLoan(transaction, loan.id, clock.getNow()),
      );
      if (differences.length > 0) rebuiltCount += 1;
      for (const difference of differences) onRebuilt(difference);
    }
  }
  return rebuiltCount;
}
