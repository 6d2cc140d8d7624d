import { CENTS_PER_USD, formatUsd, MIN_LOAN_USD } from '@ponleu/rules';
import { Refusal } from '../platform/refusal';

export function createAmountRefusal(maxUsd: number): Refusal {
  return new Refusal('amount_out_of_range', {
    field: 'amountUsd',
    values: {
      min: formatUsd(MIN_LOAN_USD * CENTS_PER_USD),
      max: formatUsd(maxUsd * CENTS_PER_USD),
    },
  });
}
