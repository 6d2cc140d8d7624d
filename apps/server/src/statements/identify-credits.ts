import { MINUTE_MS, normalizeBankTxnId, normalizeName } from '@ponleu/rules';
import { hash } from 'node:crypto';
import type { Credit } from './reader/read-credit';
import { findPaymentRefs } from './references';

const SYNTHETIC_ID_PREFIX = 'NOID-';
const FINGERPRINT_LENGTH = 16;

type Occurrence = Pick<Credit, 'line' | 'amountCents' | 'currency'>;

export interface IdentifiedCredit {
  credit: Credit;
  /** The bank's ID, or else a synthetic one. */
  bankTxnId: string;
  /** The well-formed references in the remark. */
  paymentRefs: string[];
  /** An earlier credit in the same file that has this bank ID. */
  firstOccurrence?: Occurrence;
}

export function isSyntheticId(bankTxnId: string): boolean {
  return bankTxnId.startsWith(SYNTHETIC_ID_PREFIX);
}

/** Ignores what saving a file again can change: seconds, case and spacing. */
function calculateFingerprint(credit: Credit): string {
  const content = [
    credit.receivedAtMs === null ? null : Math.floor(credit.receivedAtMs / MINUTE_MS),
    credit.amountCents,
    credit.currency,
    credit.senderAccountNo,
    normalizeName(credit.senderName ?? ''),
    normalizeName(credit.remark),
  ];
  return hash('sha256', JSON.stringify(content)).slice(0, FINGERPRINT_LENGTH).toUpperCase();
}

/**
 * Returns a function to call on each credit of one file, in order. A credit without a bank ID gets
 * its fingerprint and occurrence number, so equal credits stay distinct and a second import of
 * them adds nothing.
 */
export function createCreditIdentifier(): (credit: Credit) => IdentifiedCredit {
  const firstOccurrences = new Map<string, Occurrence>();
  const occurrenceCounts = new Map<string, number>();

  function generateSyntheticId(credit: Credit): string {
    const fingerprint = calculateFingerprint(credit);
    const occurrence = (occurrenceCounts.get(fingerprint) ?? 0) + 1;
    occurrenceCounts.set(fingerprint, occurrence);
    return `${SYNTHETIC_ID_PREFIX}${fingerprint}-${occurrence}`;
  }

  return (credit) => {
    const bankTxnId = credit.bankTxnId ?? generateSyntheticId(credit);
    const key = normalizeBankTxnId(bankTxnId);
    const firstOccurrence = firstOccurrences.get(key);
    const { line, amountCents, currency } = credit;
    if (!firstOccurrence) firstOccurrences.set(key, { line, amountCents, currency });
    return { credit, bankTxnId, paymentRefs: findPaymentRefs(credit.remark), firstOccurrence };
  };
}
