import { formatDate, localizeValue } from '@ponleu/contract';
import {
  formatUsd,
  getCambodiaDate,
  getStartOfDay,
  type Cents,
  type LoanState,
} from '@ponleu/rules';
import type { Shortfall } from '../messages/message-content';
import type { Actor } from '../platform/context';
import { generateId } from '../platform/ids';
import { Refusal, requireFound } from '../platform/refusal';
import type { StatementDetails } from '../statements/statement-details';
import { createUsedRefusal } from './bank-register';
import type { Ledger } from './ledger';
import { checkDisbursed } from './payout-checks';
import type { LoanSnapshot } from './snapshot';
import type { BankTransactionRecord, EntryRecord, LoanRecord } from './tables';

export interface PaymentInput {
  /** In canonical form. */
  paymentRef: string;
  amountCents: Cents;
  bankTxnId: string;
  receivedAt: Date;
  /** Set when the payment comes from a statement import. */
  statement?: StatementDetails;
  actor?: Actor;
}

export interface PostedPayment {
  entry: EntryRecord;
  snapshot: LoanSnapshot;
}

function checkAssignable(receipt: BankTransactionRecord, amountCents: Cents): void {
  if (receipt.loanId !== null || !receipt.statement) throw createUsedRefusal(receipt);
  const { currency } = receipt.statement;
  if (currency !== 'USD')
    throw new Refusal('receipt_not_usd', { field: 'bankTxnId', values: { currency } });
  if (receipt.amountCents !== amountCents) {
    throw new Refusal('receipt_amount_differs', {
      field: 'amount',
      values: { amount: formatUsd(receipt.amountCents) },
    });
  }
}

function findShortfall(state: LoanState, { pricing }: LoanRecord): Shortfall | null {
  if (state.pastDueCents === 0) return null;
  return {
    amountCents: Math.min(state.pastDueCents, state.payoffCents),
    nextLateFee: state.nextLateFee,
    dailyLateFeeCents: pricing.dailyLateFeeCents,
  };
}

/**
 * Adds one payment to a batch. If its bank ID is a receipt's, this assigns that receipt. A Refusal
 * is thrown before the batch is touched, so the caller may catch it and go on with other payments.
 */
export function postPayment(ledger: Ledger, payment: PaymentInput): PostedPayment {
  const { amountCents, bankTxnId, statement = null } = payment;
  const loan = ledger.findLoanByPaymentRef(payment.paymentRef)?.loan;
  if (!loan) throw new Refusal('payment_ref_unknown', { field: 'paymentRef' });
  const receipt = ledger.bank.findTransaction(bankTxnId);
  if (receipt) checkAssignable(receipt, amountCents);
  checkDisbursed(loan);

  // The bank's time takes precedence over a typed one, unless it is impossible for this loan.
  const disbursedOn = getCambodiaDate(loan.disbursedAt);
  const receivedAt = [receipt?.occurredAt, payment.receivedAt].find(
    (time) => time && time >= getStartOfDay(disbursedOn) && time <= ledger.context.now,
  );
  if (!receivedAt) {
    throw new Refusal('received_at_out_of_range', {
      field: 'receivedAt',
      values: { date: localizeValue(disbursedOn, formatDate) },
    });
  }

  const use = { status: 'payment', loanId: loan.id } as const;
  let unmatchedCents = 0;
  if (receipt) unmatchedCents = ledger.bank.updateTransaction(receipt, use);
  else
    ledger.bank.addTransaction({
      ...use,
      bankTxnId,
      amountCents,
      occurredAt: receivedAt,
      statement,
    });

  const id = generateId();
  const newPaymentAction = statement ? 'payment_imported' : 'payment_recorded';
  const snapshot = ledger.applyChange(loan.id, {
    journalKind: 'payment',
    entry: { id, kind: 'payment', amountCents, effectiveAt: receivedAt, bankTxnId },
    unmatchedCents,
    actor: payment.actor,
    audit: {
      action: receipt ? 'receipt_assigned' : newPaymentAction,
      details: { amountCents, bankTxnId },
    },
    createMessage: (state) => ({
      kind: 'payment_received',
      amountCents,
      receivedOn: getCambodiaDate(receivedAt),
      balanceCents: state.balanceCents,
      refundDueCents: state.refundDueCents,
      shortfall: findShortfall(state, loan),
    }),
  });
  return { entry: requireFound(snapshot.entries.find((entry) => entry.id === id)), snapshot };
}
