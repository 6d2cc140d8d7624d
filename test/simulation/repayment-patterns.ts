import type { Random } from './random';

export interface RepaymentPattern {
  /** The range of days from the due date to the payment. */
  delayDays: [min: number, max: number];
  /** The transfers that the borrower makes, given the amounts that the app shows. */
  listTransfers: (shown: { nextCents: number; payoffCents: number }, random: Random) => number[];
}

const payNext: RepaymentPattern['listTransfers'] = ({ nextCents }) => [nextCents];

export const REPAYMENT_PATTERNS: Record<string, RepaymentPattern> = {
  onTime: { delayDays: [-2, 3], listTransfers: payNext },
  early: { delayDays: [-28, 1], listTransfers: ({ payoffCents }) => [payoffCents] },
  late: { delayDays: [4, 40], listTransfers: payNext },
  partial: {
    delayDays: [-10, 6],
    listTransfers: ({ nextCents }, random) => [Math.min(nextCents, random.drawInteger(300, 2000))],
  },
  twice: { delayDays: [-2, 5], listTransfers: ({ nextCents }) => [nextCents, nextCents] },
  never: { delayDays: [1000, 1000], listTransfers: () => [] },
};
