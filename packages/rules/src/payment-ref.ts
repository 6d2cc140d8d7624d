import { normalizeIdentifier } from './text';

/** Crockford base 32. */
export const PAYMENT_REF_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const PAYMENT_REF_LENGTH = 8;

const RADIX = PAYMENT_REF_ALPHABET.length;
const PAYMENT_REF_PATTERN = new RegExp(`^[${PAYMENT_REF_ALPHABET}]{${PAYMENT_REF_LENGTH}}$`);

/** x^5 + x^2 + 1, which is primitive over GF(2). */
const CHECK_POLYNOMIAL = 0b100101;

/** A checksum over GF(32). It detects any one wrong character and any swap of two. */
function calculateCheckCharacter(body: string): string {
  let checksum = 0;
  for (const character of body) {
    checksum = (checksum ^ PAYMENT_REF_ALPHABET.indexOf(character)) << 1;
    if (checksum >= RADIX) checksum ^= CHECK_POLYNOMIAL;
  }
  return PAYMENT_REF_ALPHABET.charAt(checksum);
}

/** `getRandomInt(bound)` must return an integer in [0, bound). */
export function generatePaymentRef(getRandomInt: (bound: number) => number): string {
  const body = Array.from({ length: PAYMENT_REF_LENGTH - 1 }, () =>
    PAYMENT_REF_ALPHABET.charAt(getRandomInt(RADIX)),
  ).join('');
  return body + calculateCheckCharacter(body);
}

export function normalizePaymentRef(text: string): string {
  return normalizeIdentifier(text).toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
}

/** Returns the canonical reference, or null for a wrong length, character or check character. */
export function parsePaymentRef(text: string): string | null {
  const paymentRef = normalizePaymentRef(text);
  const isValid =
    PAYMENT_REF_PATTERN.test(paymentRef) &&
    paymentRef.endsWith(calculateCheckCharacter(paymentRef.slice(0, -1)));
  return isValid ? paymentRef : null;
}
