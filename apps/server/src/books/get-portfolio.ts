import type { Portfolio, WeeklyCashFlow } from '@ponleu/contract';
import {
  addDays,
  BASIS_POINTS_PER_UNIT,
  countDaysBetween,
  divideHalfUp,
  formatDecimal,
  getDecisionDeadline,
  getStartOfDay,
  getWeekStart,
  sumBy,
  type Cents,
  type IsoDate,
} from '@ponleu/rules';
import { refreshDueLoans } from '../loans/refresh-due-loans';
import type { BankTransactionStatus } from '../loans/tables';
import type { Context } from '../platform/context';
import type { Stores } from '../stores';
import { readBatches } from './read-batches';
import { getDecisionPageKey } from './store';

const AT_RISK_THRESHOLD_DAYS = [1, 7, 30];
const DECISION_WINDOW_DAYS = 30;
const CASH_FLOW_WEEK_COUNT = 8;
const DAYS_PER_WEEK = 7;

function formatSharePct(part: number, whole: number): string | null {
  return whole === 0 ? null : formatDecimal(divideHalfUp(part * BASIS_POINTS_PER_UNIT, whole));
}

async function summarizePrincipal(
  stores: Stores,
  today: IsoDate,
): Promise<Pick<Portfolio, 'outstandingPrincipal' | 'loanCount' | 'atRisk'>> {
  const groups = await stores.books.sumPrincipalByNextDueDate();
  const totalCents = sumBy(groups, (group) => group.principalCents);
  return {
    outstandingPrincipal: formatDecimal(totalCents),
    loanCount: sumBy(groups, (group) => group.loanCount),
    atRisk: AT_RISK_THRESHOLD_DAYS.map((overDays) => {
      const pastDue = groups.filter(
        ({ nextDueDate }) => countDaysBetween(nextDueDate, today) > overDays,
      );
      const principalCents = sumBy(pastDue, (group) => group.principalCents);
      return {
        overDays,
        principal: formatDecimal(principalCents),
        loanCount: sumBy(pastDue, (group) => group.loanCount),
        sharePct: formatSharePct(principalCents, totalCents),
      };
    }),
  };
}

async function summarizeDueThisWeek(
  stores: Stores,
  today: IsoDate,
): Promise<Portfolio['dueThisWeek']> {
  const from = getWeekStart(today);
  const to = addDays(from, DAYS_PER_WEEK - 1);
  const totals = await stores.books.sumUnpaidInstallments(from, to);
  return {
    from,
    to,
    amount: formatDecimal(totals.amountDueCents + totals.lateFeeCents - totals.amountPaidCents),
    installmentCount: totals.installmentCount,
  };
}

async function summarizeDecisions(stores: Stores, today: IsoDate): Promise<Portfolio['decisions']> {
  const holidays = await stores.holidays.findHolidayDates();
  const start = getStartOfDay(addDays(today, 1 - DECISION_WINDOW_DAYS));
  const batches = readBatches(getDecisionPageKey, (page) =>
    stores.books.listDecisions(start, page),
  );
  let count = 0;
  let inTimeCount = 0;
  for await (const decisions of batches) {
    count += decisions.length;
    inTimeCount += decisions.filter(
      ({ submittedAt, decidedAt }) => decidedAt <= getDecisionDeadline(submittedAt, holidays),
    ).length;
  }
  return {
    windowDays: DECISION_WINDOW_DAYS,
    count,
    inTimeCount,
    inTimePct: formatSharePct(inTimeCount, count),
  };
}

async function summarizeCashFlow(stores: Stores, today: IsoDate): Promise<WeeklyCashFlow[]> {
  const weekStarts = Array.from({ length: CASH_FLOW_WEEK_COUNT }, (_, index) =>
    addDays(getWeekStart(today), (index + 1 - CASH_FLOW_WEEK_COUNT) * DAYS_PER_WEEK),
  );
  const totals = await stores.books.sumTransfers(weekStarts.map(getStartOfDay));
  return weekStarts.map((weekStart, weekIndex) => {
    const getTotal = (status: BankTransactionStatus): Cents =>
      totals.find((total) => total.periodIndex === weekIndex && total.status === status)
        ?.amountCents ?? 0;
    return {
      weekStart,
      moneyOut: formatDecimal(getTotal('disbursement') + getTotal('refund')),
      moneyIn: formatDecimal(getTotal('payment')),
    };
  });
}

export async function getPortfolio(context: Context): Promise<Portfolio> {
  await refreshDueLoans(context);
  const { today } = context;
  return context.services.database.readSnapshot(async (stores) => ({
    today,
    ...(await summarizePrincipal(stores, today)),
    dueThisWeek: await summarizeDueThisWeek(stores, today),
    decisions: await summarizeDecisions(stores, today),
    weeks: await summarizeCashFlow(stores, today),
  }));
}
