import type { AccountLine } from '@ponleu/contract';
import { formatDecimal, type Account, type AccountAmounts, type Cents } from '@ponleu/rules';

export function getDebit(amountCents: Cents): Cents {
  return Math.max(amountCents, 0);
}

export function getCredit(amountCents: Cents): Cents {
  return Math.max(-amountCents, 0);
}

export function presentAccountLine(account: Account, amounts: AccountAmounts): AccountLine {
  return {
    account,
    debit: formatDecimal(getDebit(amounts[account])),
    credit: formatDecimal(getCredit(amounts[account])),
  };
}
