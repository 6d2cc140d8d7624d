import type { JournalEntry, Page, RouteInput } from '@ponleu/contract';
import { ACCOUNTS } from '@ponleu/rules';
import { refreshDueLoans } from '../loans/refresh-due-loans';
import type { Context } from '../platform/context';
import { loadPage, mapPage } from '../platform/pagination';
import { presentAccountLine } from './account-lines';
import { getJournalPageKey, type JournalRow } from './store';
import { getTimeRange } from './time-range';

function presentJournalEntry(entry: JournalRow): JournalEntry {
  const debited = ACCOUNTS.filter((account) => entry[account] > 0);
  const credited = ACCOUNTS.filter((account) => entry[account] < 0);
  return {
    id: entry.id,
    postedAt: entry.postedAt.toISOString(),
    kind: entry.kind,
    loanId: entry.loanId,
    paymentRef: entry.paymentRef,
    bankTxnId: entry.bankTxnId,
    lines: [...debited, ...credited].map((account) => presentAccountLine(account, entry)),
  };
}

export async function listJournal(
  context: Context,
  { query }: RouteInput<'listJournal'>,
): Promise<Page<JournalEntry>> {
  await refreshDueLoans(context);
  const range = getTimeRange({ to: query.date });
  const entries = await loadPage(
    query,
    (page) => context.stores.books.listJournal(range, page, 'desc'),
    getJournalPageKey,
  );
  return mapPage(entries, presentJournalEntry);
}
