import type { LoanState } from './loan-state';
import type { Cents } from './money';

export const ACCOUNTS = [
  'bank',
  'loansReceivable',
  'interestIncome',
  'serviceFeeIncome',
  'lateFeeIncome',
  'refundsOwed',
  'unmatchedReceipts',
] as const;
export type Account = (typeof ACCOUNTS)[number];

/** Cents by account: debits are positive and credits negative, so a balanced set sums to zero. */
export type AccountAmounts = Record<Account, Cents>;

export const ZERO_AMOUNTS: Readonly<AccountAmounts> = {
  bank: 0,
  loansReceivable: 0,
  interestIncome: 0,
  serviceFeeIncome: 0,
  lateFeeIncome: 0,
  refundsOwed: 0,
  unmatchedReceipts: 0,
};

/** What the journal entries of one loan must sum to when the loan is in `state`. */
export function getLoanAccountAmounts(state: LoanState): AccountAmounts {
  if (state.disbursedOn === null) return { ...ZERO_AMOUNTS };
  // Subtraction from 0, because negation would give -0.
  return {
    bank: state.receivedCents - state.quote.principalCents - state.refundedCents,
    loansReceivable: state.payoffCents,
    interestIncome: 0 - state.accruedInterestCents,
    serviceFeeIncome: 0 - state.quote.serviceFeeCents,
    lateFeeIncome: state.waivedCents - state.lateFeesCents,
    refundsOwed: 0 - state.refundDueCents,
    unmatchedReceipts: 0,
  };
}

/** A credit on the bank statement that belongs to no loan. A negative amount removes one. */
export function getUnmatchedReceiptAmounts(amountCents: Cents): AccountAmounts {
  return { ...ZERO_AMOUNTS, bank: amountCents, unmatchedReceipts: 0 - amountCents };
}

export function addAmounts(left: AccountAmounts, right: AccountAmounts): AccountAmounts {
  const total = { ...ZERO_AMOUNTS };
  for (const account of ACCOUNTS) total[account] = left[account] + right[account];
  return total;
}

export function subtractAmounts(left: AccountAmounts, right: AccountAmounts): AccountAmounts {
  const difference = { ...ZERO_AMOUNTS };
  for (const account of ACCOUNTS) difference[account] = left[account] - right[account];
  return difference;
}
