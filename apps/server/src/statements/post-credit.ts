import { amountField, type RefusalCode, type UnmatchedReason } from '@ponleu/contract';
import { formatDecimal, getUnmatchedReceiptAmounts } from '@ponleu/rules';
import { getUnmatchedCents, type NewBankTransaction } from '../loans/bank-register';
import type { Ledger } from '../loans/ledger';
import { postPayment } from '../loans/post-payment';
import type { LoanRecord } from '../loans/tables';
import { Refusal } from '../platform/refusal';
import type { RepeatReason } from './find-duplicate';
import type { IdentifiedCredit } from './identify-credits';
import type { Credit } from './reader/read-credit';
import type { TransferDetails } from './statement-details';

const REASONS_BY_REFUSAL: Partial<Record<RefusalCode, UnmatchedReason>> = {
  loan_not_disbursed: 'loan_not_disbursed',
  loan_cancelled: 'loan_not_disbursed',
  received_at_out_of_range: 'before_disbursement',
};

interface CreditMatch {
  /** The loans that the remark names. */
  loans: LoanRecord[];
  /** Why the credit may be one of their payments, under another bank ID. */
  repeatReason: RepeatReason | null;
}

function getTransferDetails(credit: Credit): TransferDetails {
  const { currency, senderName, senderAccountNo, remark, isIdAtFileEnd } = credit;
  return { currency, senderName, senderAccountNo, remark, isIdAtFileEnd };
}

/** Returns null after posting the payment, or the reason why it cannot be posted. */
function postIfMatched(
  ledger: Ledger,
  { credit, paymentRefs }: IdentifiedCredit,
  { loans, repeatReason }: CreditMatch,
): UnmatchedReason | null {
  const { amountCents, bankTxnId, receivedAtMs } = credit;
  const [loan] = loans;
  if (credit.currency !== 'USD') return 'not_usd';
  if (receivedAtMs === null || receivedAtMs > ledger.context.now.getTime())
    return 'impossible_date';
  if (repeatReason) return repeatReason;
  if (bankTxnId === null) return 'no_bank_id';
  if (!loan) return paymentRefs.length > 0 ? 'unknown_reference' : 'no_reference';
  if (loans.length > 1) return 'several_references';
  if (!amountField.safeParse(formatDecimal(amountCents)).success) return 'amount_too_large';
  try {
    postPayment(ledger, {
      paymentRef: loan.paymentRef,
      amountCents,
      bankTxnId,
      receivedAt: new Date(receivedAtMs),
      statement: getTransferDetails(credit),
    });
    return null;
  } catch (error) {
    const reason = error instanceof Refusal && REASONS_BY_REFUSAL[error.code];
    if (!reason) throw error;
    return reason;
  }
}

function addUnmatchedReceipt(
  ledger: Ledger,
  { credit, bankTxnId }: IdentifiedCredit,
  unmatchedReason: UnmatchedReason,
): void {
  const receipt: NewBankTransaction = {
    bankTxnId,
    status: 'unmatched',
    loanId: null,
    amountCents: credit.amountCents,
    occurredAt: credit.receivedAtMs === null ? null : new Date(credit.receivedAtMs),
    statement: { ...getTransferDetails(credit), unmatchedReason },
  };
  ledger.bank.addTransaction(receipt);
  ledger.addJournalEntry(
    { kind: 'receipt', loanId: null, bankTxnId },
    getUnmatchedReceiptAmounts(getUnmatchedCents(receipt)),
  );
}

/** Posts a new credit as a payment and returns null, or as an unmatched receipt and returns why. */
export function postCredit(
  ledger: Ledger,
  identified: IdentifiedCredit,
  match: CreditMatch,
): UnmatchedReason | null {
  const reason = postIfMatched(ledger, identified, match);
  if (reason) addUnmatchedReceipt(ledger, identified, reason);
  return reason;
}
