import { calculateCreditLimit, isUnsettled } from '@ponleu/rules';
import type { Context } from '../platform/context';
import type { LoanRecord } from './tables';

export interface BorrowerStanding {
  /** Oldest first. */
  loans: LoanRecord[];
  creditLimitUsd: number;
  /** Oldest first. A reversal can reopen a loan beside a newer one. */
  unsettledLoans: LoanRecord[];
}

export async function loadBorrowerStanding(
  { stores }: Context,
  userId: string,
): Promise<BorrowerStanding> {
  const loans = await stores.loans.findBorrowerLoans(userId);
  return {
    loans,
    creditLimitUsd: calculateCreditLimit(loans.filter((loan) => loan.isSettledOnTime).length),
    unsettledLoans: loans.filter((loan) => isUnsettled(loan.status)),
  };
}
