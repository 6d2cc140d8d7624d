import type { RouteInput, TrialBalance } from '@ponleu/contract';
import { ACCOUNTS, formatDecimal, sumBy } from '@ponleu/rules';
import { refreshDueLoans } from '../loans/refresh-due-loans';
import type { Context } from '../platform/context';
import { getCredit, getDebit, presentAccountLine } from './account-lines';
import { getTimeRange } from './time-range';

export async function getTrialBalance(
  context: Context,
  { query }: RouteInput<'getTrialBalance'>,
): Promise<TrialBalance> {
  await refreshDueLoans(context);
  const { date = context.today } = query;
  const amounts = await context.stores.books.sumJournal(getTimeRange({ to: date }));
  return {
    date,
    lines: ACCOUNTS.map((account) => presentAccountLine(account, amounts)),
    totalDebit: formatDecimal(sumBy(ACCOUNTS, (account) => getDebit(amounts[account]))),
    totalCredit: formatDecimal(sumBy(ACCOUNTS, (account) => getCredit(amounts[account]))),
  };
}
