import { addDays, type IsoDate } from './calendar';
import type { Allocation, InstallmentAccount, LoanAccount } from './loan-account';
import { divideHalfUp, sumBy, type Cents } from './money';
import type { Quote } from './quote';

export const LOAN_STATUSES = [
  'awaiting_disbursement',
  'active',
  'paid_off',
  'overdue',
  'closed',
] as const;
export type LoanStatus = (typeof LOAN_STATUSES)[number];

export const INSTALLMENT_STATUSES = ['upcoming', 'due', 'grace', 'late', 'paid'] as const;
export type InstallmentStatus = (typeof INSTALLMENT_STATUSES)[number];

export const DAYS_FROM_SETTLED_TO_CLOSED = 30;

export interface InstallmentState {
  seq: number;
  dueDay: number;
  dueDate: IsoDate | null;
  amountDueCents: Cents;
  /** Includes late fees paid and waivers. */
  amountPaidCents: Cents;
  lateFeeCents: Cents;
  unpaidCents: Cents;
  status: InstallmentStatus;
}

/** A loan at the end of one date. */
export interface LoanState {
  asOf: IsoDate;
  /** Days since disbursement; 0 before it. */
  day: number;
  disbursedOn: IsoDate | null;
  settledOn: IsoDate | null;
  status: LoanStatus;
  quote: Quote;
  installments: InstallmentState[];
  wasEverLate: boolean;
  balanceCents: Cents;
  payoffCents: Cents;
  /** The last date on which payoffCents holds; null when it can no longer rise. */
  payoffValidUntil: IsoDate | null;
  nextPaymentCents: Cents;
  nextDueDate: IsoDate | null;
  daysPastDue: number;
  /** Unpaid on installments whose due date has passed, late fees included. */
  pastDueCents: Cents;
  /** The date from which the loan is, or will be, overdue if nothing more is paid. */
  overdueFrom: IsoDate | null;
  /** The next charge if nothing more is paid; null at the cap. */
  nextLateFee: { date: IsoDate; amountCents: Cents } | null;
  lateFeeCharges: { date: IsoDate; seq: number; amountCents: Cents }[];
  lateFeesCents: Cents;
  unpaidLateFeesCents: Cents;
  waivedCents: Cents;
  waivableCents: Cents;
  /** Interest for the periods begun. */
  accruedInterestCents: Cents;
  outstandingPrincipalCents: Cents;
  receivedCents: Cents;
  refundedCents: Cents;
  /** Negative when more was refunded than overpaid. Callers must refuse such a change. */
  refundDueCents: Cents;
  /** Keyed by the ID of each payment and waiver that was not reversed. */
  allocations: ReadonlyMap<string, Allocation>;
}

export function isUnsettled(status: LoanStatus): boolean {
  return status !== 'paid_off' && status !== 'closed';
}

function getInstallmentStatus(
  account: LoanAccount,
  installment: InstallmentAccount,
): InstallmentStatus {
  if (account.getUnpaid(installment) === 0) return 'paid';
  if (account.day >= account.getFirstLateDay(installment)) return 'late';
  if (account.day > installment.dueDay) return 'grace';
  return account.day === installment.dueDay ? 'due' : 'upcoming';
}

function getDisbursedStatus(account: LoanAccount, installments: InstallmentState[]): LoanStatus {
  if (account.settledDay !== null) {
    return account.day - account.settledDay >= DAYS_FROM_SETTLED_TO_CLOSED ? 'closed' : 'paid_off';
  }
  return installments.some(({ status }) => status === 'late') ? 'overdue' : 'active';
}

function findNextLateFeeDay(account: LoanAccount): number | null {
  return account.isLateFeeCapReached() ? null : account.findNextLateDay();
}

function findLastDayOfPayoff(account: LoanAccount): number | null {
  if (account.settledDay !== null) return null;
  const periodEnd = account.installments.slice(0, -1).find(({ dueDay }) => dueDay >= account.day);
  const lastDay = Math.min(
    periodEnd?.dueDay ?? Infinity,
    (findNextLateFeeDay(account) ?? Infinity) - 1,
  );
  return lastDay === Infinity ? null : lastDay;
}

function findNextLateFee(account: LoanAccount, disbursedOn: IsoDate): LoanState['nextLateFee'] {
  const day = findNextLateFeeDay(account);
  if (day === null) return null;
  const amountCents = sumBy(account.calculateLateFees(day), (charge) => charge.amountCents);
  return { date: addDays(disbursedOn, day), amountCents };
}

/** The principal times the unpaid share of the installments. */
function calculateOutstandingPrincipal(account: LoanAccount): Cents {
  if (account.settledDay !== null) return 0;
  const { principalCents, totalRepayableCents } = account.quote;
  const unpaidCents =
    totalRepayableCents - sumBy(account.installments, (item) => item.duePaidCents);
  return divideHalfUp(principalCents * unpaidCents, totalRepayableCents);
}

export function summarizeAccount(
  account: LoanAccount,
  { asOf, disbursedOn, allocations }: Pick<LoanState, 'asOf' | 'disbursedOn' | 'allocations'>,
): LoanState {
  const getDate = (day: number | null): IsoDate | null =>
    disbursedOn === null || day === null ? null : addDays(disbursedOn, day);
  const { day } = account;
  const installments = account.installments.map((installment) => ({
    seq: installment.seq,
    dueDay: installment.dueDay,
    dueDate: getDate(installment.dueDay),
    amountDueCents: installment.amountDueCents,
    amountPaidCents: installment.duePaidCents + installment.lateFeePaidCents,
    lateFeeCents: installment.lateFeeCents,
    unpaidCents: account.getUnpaid(installment),
    status: getInstallmentStatus(account, installment),
  }));
  const sumUnpaidThrough = (lastDueDay: number): Cents =>
    sumBy(installments, ({ dueDay, unpaidCents }) => (dueDay <= lastDueDay ? unpaidCents : 0));
  const oldestUnpaid = account.installments.find((item) => account.getUnpaid(item) > 0);
  const payoffCents = account.getPayoff();
  return {
    asOf,
    day,
    disbursedOn,
    settledOn: getDate(account.settledDay),
    status: disbursedOn ? getDisbursedStatus(account, installments) : 'awaiting_disbursement',
    quote: account.quote,
    installments,
    wasEverLate: account.wasEverLate,
    balanceCents: sumUnpaidThrough(Infinity),
    payoffCents,
    payoffValidUntil: getDate(findLastDayOfPayoff(account)),
    nextPaymentCents: Math.min(
      sumUnpaidThrough(Math.max(day, oldestUnpaid?.dueDay ?? 0)),
      payoffCents,
    ),
    nextDueDate: getDate(oldestUnpaid?.dueDay ?? null),
    daysPastDue: oldestUnpaid ? Math.max(0, day - oldestUnpaid.dueDay) : 0,
    pastDueCents: sumUnpaidThrough(day - 1),
    overdueFrom: getDate(oldestUnpaid ? account.getFirstLateDay(oldestUnpaid) : null),
    nextLateFee: disbursedOn ? findNextLateFee(account, disbursedOn) : null,
    lateFeeCharges: disbursedOn
      ? account.lateFeeCharges.map((charge) => ({
          date: addDays(disbursedOn, charge.day),
          seq: charge.seq,
          amountCents: charge.amountCents,
        }))
      : [],
    lateFeesCents: account.lateFeesCents,
    unpaidLateFeesCents:
      account.lateFeesCents - sumBy(account.installments, (item) => item.lateFeePaidCents),
    waivedCents: account.waivedCents,
    waivableCents: account.getWaivable(),
    accruedInterestCents: account.getInterest(),
    outstandingPrincipalCents: disbursedOn ? calculateOutstandingPrincipal(account) : 0,
    receivedCents: account.appliedCents + account.overpaidCents,
    refundedCents: account.refundedCents,
    refundDueCents: account.overpaidCents - account.refundedCents,
    allocations,
  };
}
