import { BASIS_POINTS_PER_UNIT, CENTS_PER_USD, divideHalfUp, type Cents } from './money';

export const TERM_MONTHS = [2, 3] as const;
export type TermMonths = (typeof TERM_MONTHS)[number];

/** The rates and fee rules. Each offer stores a copy, so a price change affects no signed loan. */
export interface Pricing {
  monthlyInterestBps: number;
  serviceFeeBps: number;
  graceDays: number;
  firstLateFeeCents: Cents;
  dailyLateFeeCents: Cents;
  maxLateFeesCents: Cents;
  maxLateFeesBps: number;
}

export const CURRENT_PRICING: Pricing = {
  monthlyInterestBps: 150,
  serviceFeeBps: 200,
  graceDays: 3,
  firstLateFeeCents: 200,
  dailyLateFeeCents: 100,
  maxLateFeesCents: 1000,
  maxLateFeesBps: 2000,
};

export interface LoanTerms {
  principalCents: Cents;
  termMonths: TermMonths;
  pricing: Pricing;
}

export interface ScheduledInstallment {
  seq: number;
  /** Days after disbursement, which is day 0. */
  dueDay: number;
  amountDueCents: Cents;
}

export interface Quote {
  principalCents: Cents;
  termDays: number;
  interestCents: Cents;
  serviceFeeCents: Cents;
  totalCostCents: Cents;
  totalRepayableCents: Cents;
  aprBps: number;
  lateFeeCapCents: Cents;
  installments: ScheduledInstallment[];
}

const DUE_DAYS: Record<TermMonths, readonly number[]> = { 2: [30, 61], 3: [30, 60, 91] };
const DAYS_PER_YEAR = 365;

export function createTerms(
  amountUsd: number,
  termMonths: TermMonths,
  pricing: Pricing = CURRENT_PRICING,
): LoanTerms {
  return { principalCents: amountUsd * CENTS_PER_USD, termMonths, pricing };
}

/** Interest for the first `periodCount` monthly periods, rounded once as a whole. */
export function calculateInterest(terms: LoanTerms, periodCount: number): Cents {
  const { principalCents, pricing } = terms;
  return divideHalfUp(
    principalCents * pricing.monthlyInterestBps * periodCount,
    BASIS_POINTS_PER_UNIT,
  );
}

export function calculateQuote(terms: LoanTerms): Quote {
  const { principalCents, termMonths, pricing } = terms;
  const dueDays = DUE_DAYS[termMonths];
  const termDays = Math.max(...dueDays);
  const interestCents = calculateInterest(terms, termMonths);
  const serviceFeeCents = divideHalfUp(
    principalCents * pricing.serviceFeeBps,
    BASIS_POINTS_PER_UNIT,
  );
  const totalCostCents = interestCents + serviceFeeCents;
  const totalRepayableCents = principalCents + totalCostCents;
  const regularCents = divideHalfUp(totalRepayableCents, termMonths);
  const finalCents = totalRepayableCents - regularCents * (termMonths - 1);
  return {
    principalCents,
    termDays,
    interestCents,
    serviceFeeCents,
    totalCostCents,
    totalRepayableCents,
    aprBps: divideHalfUp(
      totalCostCents * DAYS_PER_YEAR * BASIS_POINTS_PER_UNIT,
      principalCents * termDays,
    ),
    lateFeeCapCents: Math.min(
      pricing.maxLateFeesCents,
      divideHalfUp(principalCents * pricing.maxLateFeesBps, BASIS_POINTS_PER_UNIT),
    ),
    installments: dueDays.map((dueDay, index) => ({
      seq: index + 1,
      dueDay,
      amountDueCents: dueDay === termDays ? finalCents : regularCents,
    })),
  };
}
