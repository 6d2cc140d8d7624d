import { formatNineDigits, formatPhone } from '@ponleu/contract';
import { calculateQuote } from '@ponleu/rules';
import type { JournalRow, LoanExportRow, PaymentExportRow } from '../store';
import { formatIdentifier, type CsvColumns } from './csv';

export const LOAN_COLUMNS: CsvColumns<LoanExportRow> = {
  Reference: (loan) => formatIdentifier(loan.paymentRef),
  Borrower: (loan) => loan.borrowerName,
  Phone: (loan) => formatPhone(loan.phone).replaceAll(' ', '-'),
  // Until the payout, only the officer who has claimed it sees the account.
  'ABA account': (loan) => loan.disbursedAt && formatNineDigits(loan.abaAccountNo, '-'),
  Status: (loan) => loan.status,
  Principal: (loan) => loan.principalCents,
  Months: (loan) => String(loan.termMonths),
  'Total repayable': (loan) => calculateQuote(loan).totalRepayableCents,
  'Late fees charged': (loan) => loan.lateFeesCents,
  'Outstanding principal': (loan) => loan.outstandingPrincipalCents,
  // Empty before disbursement, so that the column sums to loans receivable.
  Payoff: (loan) => loan.disbursedAt && loan.payoffCents,
  'Refund due': (loan) => loan.refundDueCents,
  'Next due date': (loan) => loan.nextDueDate,
  'Signed at': (loan) => loan.signedAt,
  'Disbursed at': (loan) => loan.disbursedAt,
  'Bank transaction ID': (loan) => formatIdentifier(loan.bankTxnId),
  'Settled on': (loan) => loan.settledOn,
  'Cancelled at': (loan) => loan.cancelledAt,
  'Loan ID': (loan) => loan.id,
};

export const PAYMENT_COLUMNS: CsvColumns<PaymentExportRow> = {
  'Recorded at': (entry) => entry.recordedAt,
  'Received on': (entry) => entry.receivedOn,
  Kind: (entry) => entry.kind,
  Reference: (entry) => formatIdentifier(entry.paymentRef),
  Borrower: (entry) => entry.borrowerName,
  Amount: (entry) => (entry.kind === 'reversal' ? -entry.amountCents : entry.amountCents),
  'Bank transaction ID': (entry) => formatIdentifier(entry.bankTxnId),
  Reason: (entry) => entry.reason,
  'Entry ID': (entry) => entry.id,
  'Loan ID': (entry) => entry.loanId,
};

export const JOURNAL_COLUMNS: CsvColumns<JournalRow> = {
  'Posted at': (entry) => entry.postedAt,
  Kind: (entry) => entry.kind,
  Reference: (entry) => formatIdentifier(entry.paymentRef),
  'Bank transaction ID': (entry) => formatIdentifier(entry.bankTxnId),
  Bank: (entry) => entry.bank,
  'Loans receivable': (entry) => entry.loansReceivable,
  'Interest income': (entry) => entry.interestIncome,
  'Service-fee income': (entry) => entry.serviceFeeIncome,
  'Late-fee income': (entry) => entry.lateFeeIncome,
  'Refunds owed': (entry) => entry.refundsOwed,
  'Unmatched receipts': (entry) => entry.unmatchedReceipts,
  'Entry ID': (entry) => entry.id,
  'Loan ID': (entry) => entry.loanId,
};
