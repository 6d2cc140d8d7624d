import type { Stores } from '@ponleu/server/stores';
import { createApplicationStore } from './application-store';
import { createAuditStore } from './audit-store';
import { createAuthStore } from './auth-store';
import { createBookStore } from './book-store';
import { createBorrowerStore } from './borrower-store';
import { createCollectionStore } from './collection-store';
import { createDocumentStore } from './document-store';
import { createHolidayStore } from './holiday-store';
import { createHomeStore } from './home-store';
import { createLoanStore } from './loan-store';
import { createMessageStore } from './message-store';
import { createNoticeStore } from './notice-store';
import { createOperationStore } from './operation-store';
import { createPayoutStore } from './payout-store';
import { createIdempotencyStore } from './idempotency-store';
import { createReviewStore } from './review-store';
import { createSearchStore } from './search-store';
import { createStatementStore } from './statement-store';
import { createSupportStore } from './support-store';
import { createUserStore } from './user-store';
import type { MemoryTables } from './memory-tables';

export function createMemoryStores(tables: MemoryTables): Stores {
  const auth = createAuthStore(tables);
  return {
    applications: createApplicationStore(tables),
    audit: createAuditStore(tables),
    auth,
    books: createBookStore(tables),
    borrowers: createBorrowerStore(tables),
    collections: createCollectionStore(tables),
    documents: createDocumentStore(tables),
    holidays: createHolidayStore(tables),
    home: createHomeStore(tables, auth),
    loans: createLoanStore(tables),
    messages: createMessageStore(tables),
    notices: createNoticeStore(tables),
    operations: createOperationStore(tables),
    payouts: createPayoutStore(tables),
    idempotency: createIdempotencyStore(tables),
    review: createReviewStore(tables),
    search: createSearchStore(tables),
    statements: createStatementStore(tables),
    support: createSupportStore(tables),
    users: createUserStore(tables),
  };
}
