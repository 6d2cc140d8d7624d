import {
  getCambodiaDate,
  replayLoan,
  type IsoDate,
  type LoanState,
  type LoanTerms,
} from '@ponleu/rules';
import type { Context } from '../platform/context';
import type { LoanSelection } from './store';
import type { EntryRecord, LoanRecord } from './tables';

/** A loan's row and entries, with their replay. */
export interface LoanSnapshot {
  loan: LoanRecord;
  entries: readonly EntryRecord[];
  state: LoanState;
}

export function replayRecords(
  loan: LoanTerms & Pick<LoanRecord, 'disbursedAt' | 'cancelledAt'>,
  entries: readonly EntryRecord[],
  asOf: IsoDate,
): LoanState {
  const disbursedOn = loan.disbursedAt && getCambodiaDate(loan.disbursedAt);
  return replayLoan(
    { terms: loan, disbursedOn, isCancelled: loan.cancelledAt !== null, entries },
    asOf,
  );
}

export function createSnapshot(
  loan: LoanRecord,
  entries: readonly EntryRecord[],
  today: IsoDate,
): LoanSnapshot {
  // A request that began before midnight can find figures that are already on the next date.
  const asOf = today > loan.figuresAsOf ? today : loan.figuresAsOf;
  return { loan, entries, state: replayRecords(loan, entries, asOf) };
}

export function groupByLoanId<Row extends { loanId: string }>(
  rows: readonly Row[],
): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.loanId);
    if (group) group.push(row);
    else groups.set(row.loanId, [row]);
  }
  return groups;
}

/** Loads the entries of `loans` in one query, and replays each loan to today. Keeps their order. */
export async function loadSnapshots(
  { stores, today }: Context,
  loans: readonly LoanRecord[],
): Promise<LoanSnapshot[]> {
  if (loans.length === 0) return [];
  const entriesByLoanId = groupByLoanId(await stores.loans.findEntries(loans.map(({ id }) => id)));
  return loans.map((loan) => createSnapshot(loan, entriesByLoanId.get(loan.id) ?? [], today));
}

export async function findSnapshot(
  context: Context,
  selection: LoanSelection,
): Promise<LoanSnapshot | undefined> {
  const [snapshot] = await loadSnapshots(context, await context.stores.loans.findLoans(selection));
  return snapshot;
}

export function findReversalTime(entry: EntryRecord, entries: readonly EntryRecord[]): Date | null {
  return entries.find(({ reversesEntryId }) => reversesEntryId === entry.id)?.recordedAt ?? null;
}
