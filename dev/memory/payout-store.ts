import { applications } from '@ponleu/server/applications/tables';
import { getLoanPageKey } from '@ponleu/server/loans/store';
import { loans } from '@ponleu/server/loans/tables';
import type { PayoutStore } from '@ponleu/server/payouts/store';
import type { MemoryTables } from './memory-tables';
import { selectPage } from './select-page';

export function createPayoutStore(tables: MemoryTables): PayoutStore {
  return {
    async listAwaitingLoans(page) {
      const awaiting = tables.selectRows(loans, (loan) => !loan.disbursedAt && !loan.cancelledAt);
      return selectPage(awaiting, page, 'asc', getLoanPageKey);
    },
    findAccounts: async (applicationIds) =>
      new Map(
        tables
          .selectRows(applications, ({ id }) => applicationIds.includes(id))
          .map(({ id, abaAccountNo, abaHolderName }) => [id, { abaAccountNo, abaHolderName }]),
      ),
  };
}
