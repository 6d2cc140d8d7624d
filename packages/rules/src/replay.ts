import { countDaysBetween, type IsoDate } from './calendar';
import { LoanAccount, type Allocation } from './loan-account';
import { summarizeAccount, type LoanState } from './loan-state';
import type { Cents } from './money';
import type { LoanTerms } from './quote';

/** In the order in which entries of the same date apply. */
export const ENTRY_KINDS = ['waiver', 'payment', 'refund', 'reversal'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export interface LoanEntry {
  id: string;
  kind: EntryKind;
  effectiveOn: IsoDate;
  amountCents: Cents;
  /** On a reversal, the entry that it cancels. */
  reversesEntryId: string | null;
}

export interface LoanHistory {
  terms: LoanTerms;
  disbursedOn: IsoDate | null;
  isCancelled: boolean;
  entries: readonly LoanEntry[];
}

/** The payments, waivers and refunds that no reversal cancels. */
export function getEffectiveEntries<Entry extends LoanEntry>(entries: readonly Entry[]): Entry[] {
  const reversedIds = new Set(entries.map((entry) => entry.reversesEntryId));
  return entries.filter((entry) => entry.kind !== 'reversal' && !reversedIds.has(entry.id));
}

function compareEntries(left: LoanEntry, right: LoanEntry): number {
  if (left.effectiveOn !== right.effectiveOn) return left.effectiveOn < right.effectiveOn ? -1 : 1;
  if (left.kind !== right.kind)
    return ENTRY_KINDS.indexOf(left.kind) - ENTRY_KINDS.indexOf(right.kind);
  return left.id < right.id ? -1 : 1;
}

function cancelDebt(state: LoanState): LoanState {
  return {
    ...state,
    status: 'closed',
    installments: [],
    balanceCents: 0,
    payoffCents: 0,
    nextPaymentCents: 0,
    accruedInterestCents: 0,
  };
}

/**
 * Computes a loan's state from its terms and entries. The order of `entries` has no effect, and
 * entries dated after `asOf` are ignored.
 */
export function replayLoan(history: LoanHistory, asOf: IsoDate): LoanState {
  const { terms, disbursedOn } = history;
  const account = new LoanAccount(terms);
  const allocations = new Map<string, Allocation>();
  if (disbursedOn !== null) {
    for (const entry of getEffectiveEntries(history.entries).sort(compareEntries)) {
      if (entry.effectiveOn > asOf) break;
      account.advanceTo(countDaysBetween(disbursedOn, entry.effectiveOn));
      if (entry.kind === 'waiver')
        allocations.set(entry.id, account.applyWaiver(entry.amountCents));
      if (entry.kind === 'payment')
        allocations.set(entry.id, account.applyPayment(entry.amountCents));
      if (entry.kind === 'refund') account.applyRefund(entry.amountCents);
    }
    account.advanceTo(countDaysBetween(disbursedOn, asOf));
  }
  const state = summarizeAccount(account, { asOf, disbursedOn, allocations });
  return history.isCancelled ? cancelDebt(state) : state;
}
