import { APPLICATION_STATUSES, isUndecided } from '@ponleu/rules';
import { and, inArray } from 'drizzle-orm';
import { applications } from '../applications/tables';
import { buildKeyset } from '../platform/database/keyset';
import type { Connection } from '../platform/database/sql';
import type { ReviewStore } from './store';

const UNDECIDED_STATUSES = APPLICATION_STATUSES.filter(isUndecided);

export function createReviewStore(connection: Connection): ReviewStore {
  return {
    listUndecidedApplications(page) {
      const keyset = buildKeyset(page, 'asc', applications.submittedAt, applications.id);
      return connection
        .select()
        .from(applications)
        .where(and(inArray(applications.status, UNDECIDED_STATUSES), keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
  };
}
