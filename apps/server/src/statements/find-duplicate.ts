import { formatDate, localizeValue, type DuplicateReason, type TextValues } from '@ponleu/contract';
import { formatDecimal, formatUsd, getCambodiaDate } from '@ponleu/rules';
import type { BankRegister } from '../loans/bank-register';
import type { BankTransactionRecord, LoanRecord } from '../loans/tables';
import type { IdentifiedCredit } from './identify-credits';
import { getReceivedOn, type Credit } from './reader/read-credit';

interface Duplicate {
  reason: DuplicateReason;
  /** For the placeholders in the reason's explanation. */
  values?: TextValues;
}

type Money = Pick<Credit, 'amountCents' | 'currency'>;

function compareAmounts(credit: Credit, { amountCents, currency }: Money): Duplicate | undefined {
  if (credit.amountCents === amountCents && credit.currency === currency) return undefined;
  const amount =
    currency === 'USD' ? formatUsd(amountCents) : `${formatDecimal(amountCents)} ${currency}`;
  return { reason: 'amount_differs', values: { amount } };
}

function compareTypedPayment(
  credit: Credit,
  payment: BankTransactionRecord,
  loan: LoanRecord | undefined,
): Duplicate | undefined {
  if (loan && loan.id !== payment.loanId) return { reason: 'loan_differs' };
  const typedDate = payment.occurredAt && getCambodiaDate(payment.occurredAt);
  const receivedOn = getReceivedOn(credit);
  if (!typedDate || !receivedOn || typedDate === receivedOn) return undefined;
  return { reason: 'date_differs', values: { date: localizeValue(typedDate, formatDate) } };
}

/** Undefined if the credit's bank ID is new. `loan` is the one that its remark names. */
export function findDuplicate(
  bank: BankRegister,
  { credit, bankTxnId, firstOccurrence }: IdentifiedCredit,
  loan: LoanRecord | undefined,
): Duplicate | undefined {
  if (firstOccurrence) {
    const values = { line: firstOccurrence.line };
    return compareAmounts(credit, firstOccurrence) ?? { reason: 'repeated_in_file', values };
  }
  const transaction = bank.findTransaction(bankTxnId);
  if (!transaction) return undefined;
  const { status, amountCents, statement } = transaction;
  if (status === 'disbursement' || status === 'refund')
    return { reason: 'outgoing_id', values: { amount: formatUsd(amountCents) } };
  const conflict =
    compareAmounts(credit, { amountCents, currency: statement?.currency ?? 'USD' }) ??
    (statement ? undefined : compareTypedPayment(credit, transaction, loan));
  return conflict ?? { reason: status === 'payment' ? 'already_recorded' : `already_${status}` };
}
