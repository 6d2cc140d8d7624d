import type { IsoDate } from '@ponleu/rules';
import type { JournalRecord } from '../books/tables';
import type { PageKey, PageRequest } from '../platform/pagination';
import type { BankTransactionRecord, EntryRecord, InstallmentRecord, LoanRecord } from './tables';

export interface LoanSelection {
  loanIds?: readonly string[];
  paymentRefs?: readonly string[];
}

export type LoanLabel = Pick<LoanRecord, 'borrowerName' | 'paymentRef'>;

export interface PaymentRow extends LoanLabel {
  entry: EntryRecord;
  reversedAt: Date | null;
}

export interface LoanStore {
  findLoans(selection: LoanSelection): Promise<LoanRecord[]>;
  /** Locks in ID order, so that two batches cannot deadlock. */
  lockLoans(selection: LoanSelection): Promise<LoanRecord[]>;
  /** IDs of the loans whose nextChangeOn is `today` or earlier. */
  findDueLoanIds(today: IsoDate, limit: number): Promise<string[]>;
  /** Oldest first. */
  findBorrowerLoans(userId: string): Promise<LoanRecord[]>;
  /** Newest first. */
  listBorrowerLoans(userId: string, page: PageRequest): Promise<LoanRecord[]>;
  insertLoans(loans: readonly LoanRecord[]): Promise<void>;
  /** Writes the payout columns and the figures. Terms never change. */
  updateLoans(loans: readonly LoanRecord[]): Promise<void>;

  insertInstallments(installments: readonly InstallmentRecord[]): Promise<void>;
  updateInstallments(installments: readonly InstallmentRecord[]): Promise<void>;
  deleteInstallments(loanId: string): Promise<void>;

  findEntry(id: string): Promise<EntryRecord | undefined>;
  findEntries(loanIds: readonly string[]): Promise<EntryRecord[]>;
  /** Most recently recorded first. */
  listPayments(page: PageRequest): Promise<PaymentRow[]>;
  insertEntries(entries: readonly EntryRecord[]): Promise<void>;

  findBankTransactions(keys: readonly string[]): Promise<BankTransactionRecord[]>;
  /** Take these locks after those on loans. */
  lockBankTransactions(keys: readonly string[]): Promise<BankTransactionRecord[]>;
  insertBankTransactions(transactions: readonly BankTransactionRecord[]): Promise<void>;
  /** Writes status and loanId. */
  updateBankTransactions(transactions: readonly BankTransactionRecord[]): Promise<void>;
  deleteBankTransactions(keys: readonly string[]): Promise<void>;

  insertJournalEntries(entries: readonly JournalRecord[]): Promise<void>;
}

export function getLoanPageKey(loan: LoanRecord): PageKey {
  return { at: loan.signedAt, id: loan.id };
}

export function getPaymentPageKey({ entry }: PaymentRow): PageKey {
  return { at: entry.recordedAt, id: entry.id };
}
