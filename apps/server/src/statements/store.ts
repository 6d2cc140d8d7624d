import type { ReceiptStatus } from '@ponleu/contract';
import type { BankTransactionRecord, LoanRecord } from '../loans/tables';
import type { PageKey, PageRequest } from '../platform/pagination';
import type { StatementDetails } from './statement-details';

export interface StatementStore {
  /** Serializes import transactions. Take it before any other lock. */
  lockImports(): Promise<void>;
  /** Newest first. */
  listReceipts(status: ReceiptStatus, page: PageRequest): Promise<BankTransactionRecord[]>;
  updateStatementDetails(key: string, statement: StatementDetails): Promise<void>;
  /** The loans whose application froze one of `accountNumbers`. */
  findAccountLoans(
    accountNumbers: readonly string[],
  ): Promise<{ accountNo: string; loan: LoanRecord }[]>;
}

export function getReceiptPageKey({ recordedAt, id }: BankTransactionRecord): PageKey {
  return { at: recordedAt, id };
}
