import type { PaymentNotice } from '@ponleu/contract';
import { formatDecimal } from '@ponleu/rules';
import type { NoticeRecord } from './tables';

export function presentNotice({ id, loanId, amountCents, createdAt }: NoticeRecord): PaymentNotice {
  return { id, loanId, amount: formatDecimal(amountCents), createdAt: createdAt.toISOString() };
}
