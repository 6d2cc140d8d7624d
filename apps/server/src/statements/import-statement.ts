import type { StatementOutcome, StatementReport, StatementRow } from '@ponleu/contract';
import { formatDecimal, parseCents } from '@ponleu/rules';
import { hash } from 'node:crypto';
import { recordAudit } from '../audit/record-audit';
import { runInTransaction, type Context } from '../platform/context';
import { createCreditIdentifier, type IdentifiedCredit } from './identify-credits';
import { importBatch } from './import-batch';
import { readStatement, type Statement } from './reader/read-statement';

/** Credits per transaction. A batch holds the locks of its loans until it commits. */
export const IMPORT_BATCH_SIZE = 100;

type ImportSummary = Omit<StatementReport, 'rows'>;

interface ImportOptions {
  commit: boolean;
  /** Receives the rows of each batch, in file order, with the number of credits in the file. */
  onBatch: (rows: StatementRow[], creditCount: number) => void;
}

async function* iterateBatches(statement: Statement): AsyncGenerator<IdentifiedCredit[]> {
  const identifyCredit = createCreditIdentifier();
  const batch: IdentifiedCredit[] = [];
  for await (const credit of statement.iterateCredits()) {
    batch.push(identifyCredit(credit));
    if (batch.length === IMPORT_BATCH_SIZE) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

function commitBatch(context: Context, batch: IdentifiedCredit[]): Promise<StatementRow[]> {
  return runInTransaction(context, async (transaction) => {
    // Without this lock, overlapping imports could use up their retries on each other's bank IDs.
    await transaction.stores.statements.lockImports();
    return importBatch(transaction, batch, { preview: false });
  });
}

function createTotal(): ImportSummary['totals'][StatementOutcome] {
  return { count: 0, amount: formatDecimal(0) };
}

function addToTotals(totals: ImportSummary['totals'], rows: StatementRow[]): void {
  for (const { outcome, amount, currency } of rows) {
    const total = totals[outcome];
    total.count += 1;
    if (currency === 'USD')
      total.amount = formatDecimal(parseCents(total.amount) + parseCents(amount));
  }
}

/**
 * Previews or posts a statement. The whole file is validated first, so a refused file posts
 * nothing. Each batch commits on its own: after a failure, importing the file again posts the rest.
 */
export async function importStatement(
  context: Context,
  bytes: Buffer,
  { commit, onBatch }: ImportOptions,
): Promise<ImportSummary> {
  const statement = await readStatement(bytes);
  const totals = { matched: createTotal(), unmatched: createTotal(), duplicate: createTotal() };
  for await (const batch of iterateBatches(statement)) {
    const rows = commit
      ? await commitBatch(context, batch)
      : await importBatch(context, batch, { preview: true });
    addToTotals(totals, rows);
    onBatch(rows, statement.creditCount);
  }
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
  return { isCommitted: commit, totals, skippedRowCount: statement.skippedRowCount };
}
