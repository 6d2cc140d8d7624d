import type { ApplicationStore } from './applications/store';
import type { AuditStore } from './audit/store';
import type { AuthStore } from './auth/store';
import type { BookStore } from './books/store';
import type { BorrowerStore } from './borrowers/store';
import type { CollectionStore } from './collections/store';
import type { DocumentStore } from './documents/store';
import type { HolidayStore } from './holidays/store';
import type { HomeStore } from './home/store';
import type { LoanStore } from './loans/store';
import type { MessageStore } from './messages/store';
import type { NoticeStore } from './notices/store';
import type { OperationStore } from './operations/store';
import type { PayoutStore } from './payouts/store';
import type { IdempotencyStore } from './platform/idempotency/store';
import type { ReviewStore } from './review/store';
import type { SearchStore } from './search/store';
import type { StatementStore } from './statements/store';
import type { SupportStore } from './support/store';
import type { UserStore } from './users/store';

export interface Stores {
  applications: ApplicationStore;
  audit: AuditStore;
  auth: AuthStore;
  books: BookStore;
  borrowers: BorrowerStore;
  collections: CollectionStore;
  documents: DocumentStore;
  holidays: HolidayStore;
  home: HomeStore;
  loans: LoanStore;
  messages: MessageStore;
  notices: NoticeStore;
  operations: OperationStore;
  payouts: PayoutStore;
  idempotency: IdempotencyStore;
  review: ReviewStore;
  search: SearchStore;
  statements: StatementStore;
  support: SupportStore;
  users: UserStore;
}

export interface Database {
  /** For reads outside a transaction. */
  stores: Stores;
  /** Commits when `work` resolves and rolls back when it rejects. Retries after a conflict. */
  runTransaction<Result>(work: (stores: Stores) => Promise<Result>): Promise<Result>;
  /** Every read in `work` sees the same committed state. */
  readSnapshot<Result>(work: (stores: Stores) => Promise<Result>): Promise<Result>;
  checkConnection(): Promise<void>;
  close(): Promise<void>;
}
