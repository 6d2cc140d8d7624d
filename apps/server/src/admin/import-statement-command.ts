import {
  countNonUsdCredits,
  hasConflict,
  MAX_STATEMENT_BYTES,
  STATEMENT_OUTCOMES,
  type StatementOutcome,
  type StatementReport,
  type StatementRow,
} from '@ponleu/contract';
import { formatUsd, parseCents } from '@ponleu/rules';
import type { Command } from 'commander';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { createContext } from '../platform/context';
import { OperatorError } from '../platform/operator-error';
import { importStatement } from '../statements/import-statement';
import { runWithServices } from './admin-command';

const PROGRESS_STEP_PERCENT = 5;

const OUTCOME_LABELS: Record<StatementOutcome, string> = {
  matched: 'Matched',
  unmatched: 'Unmatched',
  duplicate: 'Already recorded',
};

/** Reads at most one byte past the limit, which is enough for the import to refuse the file. */
function readStatementFile(path: string): Promise<Buffer> {
  return buffer(createReadStream(path, { end: MAX_STATEMENT_BYTES })).catch((error: Error) => {
    throw new OperatorError(`Cannot read the statement: ${error.message}`);
  });
}

function createProgressPrinter(verb: string): (doneCount: number, creditCount: number) => void {
  let printedPercent = -Infinity;
  return (doneCount, creditCount) => {
    const percent = Math.floor((100 * doneCount) / creditCount);
    if (percent < 100 && percent < printedPercent + PROGRESS_STEP_PERCENT) return;
    printedPercent = percent;
    console.error(`${verb} ${doneCount} of ${creditCount} credits (${percent}%)`);
  };
}

function printRows(heading: string, rows: StatementRow[]): void {
  if (rows.length > 0) console.log(`\n${heading}:`);
  for (const { line, receivedOn, amount, currency, bankTxnId, paymentRef, explanation } of rows) {
    const columns = [receivedOn, `${amount} ${currency}`, bankTxnId, paymentRef, explanation];
    console.log(`  Line ${line}: ${columns.filter(Boolean).join('  ')}`);
  }
}

function printReport({ isCommitted, totals, skippedRowCount, rows }: StatementReport): void {
  const selectRows = (outcome: StatementOutcome): StatementRow[] =>
    rows.filter((row) => row.outcome === outcome);
  if (!isCommitted) printRows(OUTCOME_LABELS.matched, selectRows('matched'));
  printRows(OUTCOME_LABELS.unmatched, selectRows('unmatched'));
  printRows('Already recorded with other details', rows.filter(hasConflict));
  console.log();
  for (const outcome of STATEMENT_OUTCOMES) {
    const { count, amount } = totals[outcome];
    console.log(`${OUTCOME_LABELS[outcome]}: ${count} (${formatUsd(parseCents(amount))})`);
  }
  const nonUsdCount = countNonUsdCredits(rows);
  if (nonUsdCount > 0) console.log(`Not in US dollars, so not in these amounts: ${nonUsdCount}`);
  console.log(`Not credits (money out, totals and balances): ${skippedRowCount}\n`);
  console.log(
    isCommitted
      ? 'The matched credits are posted. Officers assign the unmatched ones in the app.'
      : 'This is a preview, and nothing was posted. Add --commit to post it.',
  );
}

async function runImport(path: string, { commit }: { commit: boolean }): Promise<void> {
  const bytes = await readStatementFile(path);
  const printProgress = createProgressPrinter(commit ? 'Imported' : 'Checked');
  const rows: StatementRow[] = [];
  const onBatch = (batchRows: StatementRow[], creditCount: number): void => {
    rows.push(...batchRows);
    printProgress(rows.length, creditCount);
  };
  const summary = await runWithServices((services) =>
    importStatement(createContext(services), bytes, { commit, onBatch }),
  );
  printReport({ ...summary, rows });
}

export function registerImportStatementCommand(program: Command): void {
  program
    .command('import-statement')
    .description('preview a bank statement, or post its credits with --commit')
    .argument('<file>', 'a CSV, tab-separated or xlsx file')
    .option('--commit', 'post the credits; safe to repeat', false)
    .action(runImport);
}
