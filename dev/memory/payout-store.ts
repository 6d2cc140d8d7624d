import { applications } from '@ponleu/server/applications/tables';
import { getLoanPageKey } from '@ponleu/server/loans/store';
import { loans, type LoanRecord } from '@ponleu/server/loans/tables';
import type { PayoutStore } from '@ponleu/server/payouts/store';
import type { MemoryTables } from './memory-tables';
import { selectPage } from './select-page';

export function createPayoutStore(tables: MemoryTables): PayoutStore {
  function selectAwaiting(): LoanRecord[] {
    return tables.selectRows(loans, (loan) => !loan.disbursedAt && !loan.cancelledAt);
  }

  return {
    listAwaitingLoans: async (page) => selectPage(selectAwaiting(), page, 'asc', getLoanPageKey),
    findAccounts: async (applicationIds) =>
      new Map(
        tables
          .selectRows(applications, ({ id }) => applicationIds.includes(id))
          .map(({ id, abaAccountNo, abaHolderName }) => [id, { abaAccountNo, abaHolderName }]),
      ),
    findAwaitingPayouts: async (accountNumbers) =>
      tables
        .selectRows(applications, ({ abaAccountNo }) => accountNumbers.includes(abaAccountNo))
        .flatMap(({ id, abaAccountNo }) =>
          selectAwaiting()
            .filter(({ applicationId }) => applicationId === id)
            .map(({ claimedBy }) => ({ abaAccountNo, claimedBy })),
        ),
  };
}
