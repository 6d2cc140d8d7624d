import { findNextChangeDate, isSettledOnTime, type LoanState, type Pricing } from '@ponleu/rules';
import type { InstallmentRecord, LoanRecord } from './tables';

export const FIGURE_NAMES = [
  'figuresAsOf',
  'status',
  'lateFeesCents',
  'payoffCents',
  'nextChangeOn',
  'outstandingPrincipalCents',
  'refundDueCents',
  'nextDueDate',
  'overdueFrom',
  'settledOn',
  'isSettledOnTime',
] as const;

/** The columns of a loan that are derived from its replay. */
export type LoanFigures = Pick<LoanRecord, (typeof FIGURE_NAMES)[number]>;

export function getLoanFigures(state: LoanState, pricing: Pricing): LoanFigures {
  return {
    figuresAsOf: state.asOf,
    status: state.status,
    lateFeesCents: state.lateFeesCents,
    payoffCents: state.payoffCents,
    nextChangeOn: findNextChangeDate(state, pricing),
    outstandingPrincipalCents: state.outstandingPrincipalCents,
    refundDueCents: state.refundDueCents,
    nextDueDate: state.nextDueDate,
    overdueFrom: state.overdueFrom,
    settledOn: state.settledOn,
    isSettledOnTime: isSettledOnTime(state),
  };
}

export function getInstallmentRecords(loanId: string, state: LoanState): InstallmentRecord[] {
  return state.installments.map(
    ({ seq, dueDate, amountDueCents, amountPaidCents, lateFeeCents, status }) => ({
      loanId,
      seq,
      dueDate,
      amountDueCents,
      amountPaidCents,
      lateFeeCents,
      status,
    }),
  );
}
