import { parsePaymentRef } from '@ponleu/rules';
import { Refusal } from '../platform/refusal';

export function requirePaymentRef(text: string): string {
  const paymentRef = parsePaymentRef(text);
  if (paymentRef === null) throw new Refusal('payment_ref_invalid', { field: 'paymentRef' });
  return paymentRef;
}
