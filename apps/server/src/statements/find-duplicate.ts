import { formatDate, localizeValue, type DuplicateReason, type TextValues } from '@ponleu/contract';
import { formatDecimal, formatUsd, getCambodiaDate, normalizeBankTxnId } from '@ponleu/rules';
import type { BankRegister } from '../loans/bank-register';
import type { BankTransactionRecord, LoanRecord } from '../loans/tables';
import { isSyntheticId, type IdentifiedCredit } from './identify-credits';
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

export type RepeatReason = 'possibly_typed' | 'possibly_truncated';

/** Why a credit with a new bank ID may be one of `equalPayments`, which have its loan, amount and date. */
export function findRepeatReason(
  { credit, bankTxnId }: IdentifiedCredit,
  equalPayments: readonly BankTransactionRecord[],
): RepeatReason | null {
  if (equalPayments.some(({ statement, key }) => statement === null || isSyntheticId(key)))
    return 'possibly_typed';
  const creditKey = normalizeBankTxnId(bankTxnId);
  const hasTruncatedId = equalPayments.some(
    ({ statement, key }) =>
      (statement?.isIdAtFileEnd && creditKey.startsWith(key)) ||
      (credit.isIdAtFileEnd && key.startsWith(creditKey)),
  );
  return hasTruncatedId ? 'possibly_truncated' : null;
}
