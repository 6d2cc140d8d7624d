import type { AccountAmounts, Cents, IsoDate } from '@ponleu/rules';
import type {
  BankTransactionRecord,
  BankTransactionStatus,
  EntryRecord,
  InstallmentRecord,
  LoanRecord,
} from '../loans/tables';
import type { PageKey, PageRequest, SortDirection } from '../platform/pagination';
import type { JournalRecord } from './tables';

/** The half-open interval [start, end). A missing bound is no limit. */
export interface TimeRange {
  start?: Date;
  end?: Date;
}

/** Asks for the rows that follow the one whose key is `after`. */
export interface BatchRequest<Key = string> {
  after: Key | null;
  limit: number;
}

export type JournalRow = JournalRecord & { paymentRef: string | null };

export interface JournalStore {
  listJournal(range: TimeRange, page: PageRequest, direction: SortDirection): Promise<JournalRow[]>;
  sumJournal(range: TimeRange): Promise<AccountAmounts>;
  /** Omits a loan that has no journal entry. */
  sumJournalByLoan(loanIds: readonly string[]): Promise<Map<string | null, AccountAmounts>>;
}

export interface PrincipalGroup {
  nextDueDate: IsoDate;
  loanCount: number;
  principalCents: Cents;
}

export type InstallmentTotals = { installmentCount: number } & Pick<
  InstallmentRecord,
  'amountDueCents' | 'lateFeeCents' | 'amountPaidCents'
>;

export interface DecisionRow {
  id: string;
  submittedAt: Date;
  decidedAt: Date;
}

export interface TransferTotal {
  periodIndex: number;
  status: BankTransactionStatus;
  amountCents: Cents;
}

export interface PortfolioStore {
  /** Oldest loan first. */
  listOverpaidLoans(page: PageRequest): Promise<LoanRecord[]>;
  sumPrincipalByNextDueDate(): Promise<PrincipalGroup[]>;
  sumUnpaidInstallments(firstDueDate: IsoDate, lastDueDate: IsoDate): Promise<InstallmentTotals>;
  /** Oldest first. */
  listDecisions(start: Date, page: PageRequest): Promise<DecisionRow[]>;
  /**
   * Sums bank transactions by period. Each period ends where the next starts. A transaction whose
   * bank time is missing, or is after it was recorded, counts when it was recorded.
   */
  sumTransfers(periodStarts: readonly Date[]): Promise<TransferTotal[]>;
}

export type LoanExportRow = LoanRecord & { phone: string; abaAccountNo: string };

/** A payment, or the reversal of one. `receivedOn` and `bankTxnId` are the payment's in both. */
export type PaymentExportRow = { receivedOn: IsoDate } & Pick<
  EntryRecord,
  'id' | 'loanId' | 'kind' | 'amountCents' | 'bankTxnId' | 'reason' | 'recordedAt'
> &
  Pick<LoanRecord, 'paymentRef' | 'borrowerName'>;

export interface ExportStore {
  listLoanExportRows(signedRange: TimeRange, batch: BatchRequest): Promise<LoanExportRow[]>;
  /** Oldest first. */
  listPaymentExportRows(recordedRange: TimeRange, page: PageRequest): Promise<PaymentExportRow[]>;
}

export interface VerificationStore {
  listAllLoans(batch: BatchRequest): Promise<LoanRecord[]>;
  findInstallments(loanIds: readonly string[]): Promise<InstallmentRecord[]>;
  /** Oldest first. */
  listUnmatchedReceipts(page: PageRequest): Promise<BankTransactionRecord[]>;
  /** Counts the bank transactions that have a loanId. */
  countLoanTransactions(): Promise<number>;
  listLoanTransactions(batch: BatchRequest): Promise<BankTransactionRecord[]>;
}

export type BookStore = JournalStore & PortfolioStore & ExportStore & VerificationStore;

export function getJournalPageKey(entry: JournalRecord): PageKey {
  return { at: entry.postedAt, id: entry.id };
}

export function getRecordedPageKey(row: { id: string; recordedAt: Date }): PageKey {
  return { at: row.recordedAt, id: row.id };
}

export function getDecisionPageKey(decision: DecisionRow): PageKey {
  return { at: decision.decidedAt, id: decision.id };
}

export function getLoanId(loan: LoanRecord): string {
  return loan.id;
}
