import { CENTS_PER_USD, formatUsd } from '@ponleu/rules';

export function formatDollars(amountUsd: number): string {
  return formatUsd(amountUsd * CENTS_PER_USD);
}
