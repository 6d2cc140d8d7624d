import type { StatementOutcome, StatementReport, StatementRow } from '@ponleu/contract';
import { formatDecimal, parseCents, sumBy } from '@ponleu/rules';
import { hash } from 'node:crypto';
import { recordAudit } from '../audit/record-audit';
import { runInTransaction, type Context } from '../platform/context';
import { createCreditIdentifier, type IdentifiedCredit } from './identify-credits';
import { importBatch } from './import-batch';
import { readStatement } from './reader/read-statement';

/** Credits per transaction. A batch holds the locks of its loans until it commits. */
export const IMPORT_BATCH_SIZE = 250;

export interface ImportOptions {
  commit: boolean;
  /** Called after each batch. */
  onProgress?: (doneCount: number, creditCount: number) => void;
}

function commitBatch(context: Context, batch: IdentifiedCredit[]): Promise<StatementRow[]> {
  return runInTransaction(context, async (transaction) => {
    // Without this lock, overlapping imports could use up their retries on each other's bank IDs.
    await transaction.stores.statements.lockImports();
    return importBatch(transaction, batch, { preview: false });
  });
}

function calculateTotals(rows: StatementRow[]): StatementReport['totals'] {
  const calculateTotal = (outcome: StatementOutcome): { count: number; amount: string } => {
    const selected = rows.filter((row) => row.outcome === outcome);
    const cents = sumBy(selected, (row) => (row.currency === 'USD' ? parseCents(row.amount) : 0));
    return { count: selected.length, amount: formatDecimal(cents) };
  };
  return {
    matched: calculateTotal('matched'),
    unmatched: calculateTotal('unmatched'),
    duplicate: calculateTotal('duplicate'),
  };
}

/**
 * Previews or posts a statement. The whole file is read first, so a refused file posts nothing.
 * Each batch commits on its own: after a failure, importing the file again posts the rest.
 */
export async function importStatement(
  context: Context,
  bytes: Buffer,
  { commit, onProgress }: ImportOptions,
): Promise<StatementReport> {
  const { credits, skippedRowCount } = await readStatement(bytes);
  const identifyCredit = createCreditIdentifier();
  const rows: StatementRow[] = [];
  while (rows.length < credits.length) {
    const batch = credits.slice(rows.length, rows.length + IMPORT_BATCH_SIZE).map(identifyCredit);
    const batchRows = commit
      ? await commitBatch(context, batch)
      : await importBatch(context, batch, { preview: true });
    rows.push(...batchRows);
    onProgress?.(rows.length, credits.length);
  }
  const totals = calculateTotals(rows);
  if (commit) {
    const details = {
      fileSha256: hash('sha256', bytes),
      matchedCount: totals.matched.count,
      unmatchedCount: totals.unmatched.count,
      duplicateCount: totals.duplicate.count,
    };
    await runInTransaction(context, (transaction) =>
      recordAudit(transaction, { action: 'statement_imported', details }),
    );
  }
  return { isCommitted: commit, totals, skippedRowCount, rows };
}
