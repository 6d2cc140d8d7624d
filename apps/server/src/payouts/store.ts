import type { Identity } from '../borrowers/tables';
import type { LoanRecord } from '../loans/tables';
import type { PageRequest } from '../platform/pagination';

export type PayoutAccount = Pick<Identity, 'abaAccountNo' | 'abaHolderName'>;

export interface PayoutStore {
  /** Loans that are neither disbursed nor cancelled, oldest first. */
  listAwaitingLoans(page: PageRequest): Promise<LoanRecord[]>;
  /** The accounts frozen on the applications, by application ID. */
  findAccounts(applicationIds: readonly string[]): Promise<Map<string, PayoutAccount>>;
  /** One row for each loan that awaits disbursement to one of `accountNumbers`. */
  findAwaitingPayouts(
    accountNumbers: readonly string[],
  ): Promise<{ abaAccountNo: string; claimedBy: string | null }[]>;
}
