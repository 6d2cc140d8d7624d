import type { LoanState } from './loan-state';

export const MIN_LOAN_USD = 20;
export const MAX_LOAN_USD = 150;
export const FIRST_LIMIT_USD = 50;
export const LIMIT_STEP_USD = 25;

export function isSettledOnTime(state: LoanState): boolean {
  return state.settledOn !== null && !state.wasEverLate;
}

export function calculateCreditLimit(settledOnTimeCount: number): number {
  return Math.min(MAX_LOAN_USD, FIRST_LIMIT_USD + LIMIT_STEP_USD * settledOnTimeCount);
}

/** `maxUsd` is the credit limit for a request, and the requested amount for an approval. */
export function isAmountAllowed(amountUsd: number, maxUsd: number): boolean {
  return (
    Number.isInteger(amountUsd) &&
    amountUsd >= MIN_LOAN_USD &&
    amountUsd <= Math.min(MAX_LOAN_USD, maxUsd)
  );
}
