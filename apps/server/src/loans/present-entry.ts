import type { Adjustment, ListedPayment, Payment } from '@ponleu/contract';
import { formatDecimal, sumBy, type Allocation } from '@ponleu/rules';
import { findReversalTime, type LoanSnapshot } from './snapshot';
import type { PaymentRow } from './store';
import type { EntryRecord } from './tables';

function presentEntry(
  entry: EntryRecord,
  reversedAt: Date | null,
): Pick<Payment, keyof Payment & keyof Adjustment> {
  return {
    id: entry.id,
    loanId: entry.loanId,
    amount: formatDecimal(entry.amountCents),
    bankTxnId: entry.bankTxnId,
    recordedAt: entry.recordedAt.toISOString(),
    recordedBy: entry.recordedBy,
    reversedAt: reversedAt?.toISOString() ?? null,
  };
}

function presentAllocation(allocation: Allocation): Payment['allocation'] {
  return {
    lateFees: formatDecimal(allocation.lateFeesCents),
    installments: allocation.installments.map(({ seq, amountCents }) => ({
      seq,
      amount: formatDecimal(amountCents),
    })),
    overpaid: formatDecimal(allocation.overpaidCents),
  };
}

export function presentPayment(entry: EntryRecord, { entries, state }: LoanSnapshot): Payment {
  const allocation = state.allocations.get(entry.id);
  return {
    receivedAt: entry.effectiveAt.toISOString(),
    receivedOn: entry.effectiveOn,
    allocation: allocation ? presentAllocation(allocation) : null,
    ...presentEntry(entry, findReversalTime(entry, entries)),
  };
}

export function presentListedPayment({ entry, reversedAt, ...label }: PaymentRow): ListedPayment {
  return {
    receivedAt: entry.effectiveAt.toISOString(),
    receivedOn: entry.effectiveOn,
    ...label,
    ...presentEntry(entry, reversedAt),
  };
}

export function presentAdjustment(
  entry: EntryRecord,
  { entries, state }: LoanSnapshot,
): Adjustment {
  const reversedAt = findReversalTime(entry, entries);
  const allocation = state.allocations.get(entry.id);
  const appliedCents = allocation
    ? allocation.lateFeesCents + sumBy(allocation.installments, (part) => part.amountCents)
    : entry.amountCents;
  return {
    kind: entry.kind === 'waiver' ? 'waiver' : 'refund',
    effectiveOn: entry.effectiveOn,
    appliedAmount: formatDecimal(reversedAt ? 0 : appliedCents),
    ...presentEntry(entry, reversedAt),
  };
}
