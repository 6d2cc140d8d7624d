import type { IsoDate } from '@ponleu/rules';
import type { LoanRecord } from '../loans/tables';
import type { PageKey, PageRequest } from '../platform/pagination';
import { requireFound } from '../platform/refusal';
import type { ContactRecord } from './tables';

export interface CollectionStore {
  /** Loans whose overdueFrom is `today` or earlier, by nextDueDate and ID. */
  listOverdueLoans(today: IsoDate, page: PageRequest): Promise<LoanRecord[]>;
  findContactsSince(borrowerIds: readonly string[], since: Date): Promise<ContactRecord[]>;
  /** The newest contact of each loan that has one. */
  findLastContacts(loanIds: readonly string[]): Promise<ContactRecord[]>;
  /** Newest first. */
  listContacts(loanId: string, page: PageRequest): Promise<ContactRecord[]>;
  insertContact(contact: ContactRecord): Promise<void>;
  lockContact(id: string): Promise<ContactRecord | undefined>;
  updateOutcome(id: string, outcome: string): Promise<void>;
}

/** `at` is midnight UTC, so PostgreSQL reads its ISO form back as the same date. */
export function getOverduePageKey(loan: LoanRecord): PageKey {
  return { at: new Date(requireFound(loan.nextDueDate)), id: loan.id };
}

export function getContactPageKey({ at, id }: ContactRecord): PageKey {
  return { at, id };
}
