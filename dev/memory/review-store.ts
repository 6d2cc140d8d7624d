import { isUndecided } from '@ponleu/rules';
import { applications } from '@ponleu/server/applications/tables';
import { getQueuePageKey, type ReviewStore } from '@ponleu/server/review/store';
import type { MemoryTables } from './memory-tables';
import { selectPage } from './select-page';

export function createReviewStore(tables: MemoryTables): ReviewStore {
  return {
    async listUndecidedApplications(page) {
      const undecided = tables.selectRows(applications, ({ status }) => isUndecided(status));
      return selectPage(undecided, page, 'asc', getQueuePageKey);
    },
  };
}
