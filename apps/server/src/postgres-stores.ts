import { createApplicationStore } from './applications/postgres-store';
import { createAuditStore } from './audit/postgres-store';
import { createAuthStore } from './auth/postgres-store';
import { createBookStore } from './books/postgres-store';
import { createBorrowerStore } from './borrowers/postgres-store';
import { createCollectionStore } from './collections/postgres-store';
import { createDocumentStore } from './documents/postgres-store';
import { createHolidayStore } from './holidays/postgres-store';
import { createHomeStore } from './home/postgres-store';
import { createLoanStore } from './loans/postgres-store';
import { createMessageStore } from './messages/postgres-store';
import { createNoticeStore } from './notices/postgres-store';
import { createOperationStore } from './operations/postgres-store';
import { createPayoutStore } from './payouts/postgres-store';
import { createIdempotencyStore } from './platform/idempotency/postgres-store';
import { createReviewStore } from './review/postgres-store';
import { createSearchStore } from './search/postgres-store';
import { createStatementStore } from './statements/postgres-store';
import { createSupportStore } from './support/postgres-store';
import { createUserStore } from './users/postgres-store';
import type { Connection } from './platform/database/sql';
import type { Stores } from './stores';

export function createPostgresStores(connection: Connection): Stores {
  return {
    applications: createApplicationStore(connection),
    audit: createAuditStore(connection),
    auth: createAuthStore(connection),
    books: createBookStore(connection),
    borrowers: createBorrowerStore(connection),
    collections: createCollectionStore(connection),
    documents: createDocumentStore(connection),
    holidays: createHolidayStore(connection),
    home: createHomeStore(connection),
    loans: createLoanStore(connection),
    messages: createMessageStore(connection),
    notices: createNoticeStore(connection),
    operations: createOperationStore(connection),
    payouts: createPayoutStore(connection),
    idempotency: createIdempotencyStore(connection),
    review: createReviewStore(connection),
    search: createSearchStore(connection),
    statements: createStatementStore(connection),
    support: createSupportStore(connection),
    users: createUserStore(connection),
  };
}
