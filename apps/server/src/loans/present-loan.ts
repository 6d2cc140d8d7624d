import type { Cost, Loan, StaffLoan } from '@ponleu/contract';
import { formatDecimal, type Pricing, type Quote } from '@ponleu/rules';
import type { Context } from '../platform/context';
import { requireFound } from '../platform/refusal';
import { presentAdjustment, presentPayment } from './present-entry';
import type { LoanSnapshot } from './snapshot';
import type { EntryRecord } from './tables';

export function presentCost(
  quote: Quote,
  { termMonths, pricing }: { termMonths: Cost['termMonths']; pricing: Pricing },
): Cost {
  return {
    principal: formatDecimal(quote.principalCents),
    interestTotal: formatDecimal(quote.interestCents),
    serviceFee: formatDecimal(quote.serviceFeeCents),
    totalCost: formatDecimal(quote.totalCostCents),
    totalRepayable: formatDecimal(quote.totalRepayableCents),
    aprPct: formatDecimal(quote.aprBps),
    termMonths,
    termDays: quote.termDays,
    lateFeeRules: {
      graceDays: pricing.graceDays,
      firstFee: formatDecimal(pricing.firstLateFeeCents),
      dailyFee: formatDecimal(pricing.dailyLateFeeCents),
      cap: formatDecimal(quote.lateFeeCapCents),
    },
  };
}

/** An installment's key is (loanId, seq). Its public ID is a version 8 UUID derived from both. */
function deriveInstallmentId(loanId: string, seq: number): string {
  return `${loanId.slice(0, 14)}8${seq}${loanId.slice(16)}`;
}

function compareByTime(left: EntryRecord, right: EntryRecord): number {
  return left.effectiveAt.getTime() - right.effectiveAt.getTime() || (left.id < right.id ? -1 : 1);
}

export function presentLoan(snapshot: LoanSnapshot): Loan {
  const { loan, state } = snapshot;
  const entries = snapshot.entries.toSorted(compareByTime);
  return {
    id: loan.id,
    applicationId: loan.applicationId,
    status: state.status,
    today: state.asOf,
    signedName: loan.signedName,
    signedAt: loan.signedAt.toISOString(),
    disbursedAt: loan.disbursedAt?.toISOString() ?? null,
    cancelledAt: loan.cancelledAt?.toISOString() ?? null,
    settledOn: state.settledOn,
    bankTxnId: loan.bankTxnId,
    paymentRef: loan.paymentRef,
    balance: formatDecimal(state.balanceCents),
    payoffAmount: formatDecimal(state.payoffCents),
    payoffValidUntil: state.payoffValidUntil,
    payoffSaving: formatDecimal(state.balanceCents - state.payoffCents),
    nextPaymentAmount: formatDecimal(state.nextPaymentCents),
    nextDueDate: state.nextDueDate,
    daysPastDue: state.daysPastDue,
    wasEverLate: state.wasEverLate,
    lateFeesTotal: formatDecimal(state.lateFeesCents),
    lateFeesUnpaid: formatDecimal(state.unpaidLateFeesCents),
    lateFeeCharges: state.lateFeeCharges.map(({ date, seq, amountCents }) => ({
      date,
      seq,
      amount: formatDecimal(amountCents),
    })),
    nextLateFee: state.nextLateFee && {
      date: state.nextLateFee.date,
      amount: formatDecimal(state.nextLateFee.amountCents),
    },
    waivableAmount: formatDecimal(state.waivableCents),
    paidTotal: formatDecimal(state.receivedCents),
    refundDue: formatDecimal(state.refundDueCents),
    installments: state.installments.map((installment) => ({
      id: deriveInstallmentId(loan.id, installment.seq),
      loanId: loan.id,
      seq: installment.seq,
      dueDay: installment.dueDay,
      dueDate: installment.dueDate,
      amountDue: formatDecimal(installment.amountDueCents),
      amountPaid: formatDecimal(installment.amountPaidCents),
      lateFee: formatDecimal(installment.lateFeeCents),
      amountUnpaid: formatDecimal(installment.unpaidCents),
      status: installment.status,
    })),
    payments: entries
      .filter(({ kind }) => kind === 'payment')
      .map((entry) => presentPayment(entry, snapshot)),
    adjustments: entries
      .filter(({ kind }) => kind === 'waiver' || kind === 'refund')
      .map((entry) => presentAdjustment(entry, snapshot)),
    ...presentCost(state.quote, loan),
  };
}

/** Adds each borrower's name and phone, with one query for all of them. */
export async function presentStaffLoans(
  { stores }: Context,
  snapshots: readonly LoanSnapshot[],
): Promise<StaffLoan[]> {
  const users = await stores.users.findUsers(snapshots.map(({ loan }) => loan.userId));
  const phoneByUserId = new Map(users.map((user) => [user.id, user.phone]));
  return snapshots.map((snapshot) => {
    const { userId, borrowerName } = snapshot.loan;
    return {
      ...presentLoan(snapshot),
      borrower: {
        id: userId,
        fullName: borrowerName,
        phone: requireFound(phoneByUserId.get(userId)),
      },
    };
  });
}
