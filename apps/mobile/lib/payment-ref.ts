import { normalizePaymentRef, parsePaymentRef, PAYMENT_REF_LENGTH } from '@ponleu/rules';

/** False while `text` is still too short to be a whole reference. */
export function isPaymentRefMistyped(text: string): boolean {
  return normalizePaymentRef(text).length >= PAYMENT_REF_LENGTH && parsePaymentRef(text) === null;
}
