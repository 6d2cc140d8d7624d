import type { UnmatchedReason } from '@ponleu/contract';

/** What a bank statement says about a credit, beyond its amount, time and ID. */
export interface TransferDetails {
  currency: string;
  senderName: string | null;
  senderAccountNo: string | null;
  remark: string;
  /** Its bank ID was the last text in the file, so it may be truncated. */
  isIdAtFileEnd?: boolean;
}

/** Stored with each imported credit. */
export interface StatementDetails extends TransferDetails {
  /** Why the import did not post the credit. Absent if it did. */
  unmatchedReason?: UnmatchedReason;
  /** Typed by the officer who last marked the credit as not a repayment. */
  dismissalReason?: string;
}
