import { applications } from '@ponleu/server/applications/tables';
import { bankTransactions, loans } from '@ponleu/server/loans/tables';
import { getReceiptPageKey, type StatementStore } from '@ponleu/server/statements/store';
import type { MemoryTables } from './memory-tables';
import { selectPage } from './select-page';

export function createStatementStore(tables: MemoryTables): StatementStore {
  return {
    lockImports: () => Promise.resolve(),
    async listReceipts(status, page) {
      const receipts = tables.selectRows(bankTransactions, (row) => row.status === status);
      return selectPage(receipts, page, 'desc', getReceiptPageKey);
    },
    updateStatementDetails: async (key, statement) =>
      tables.updateRows(bankTransactions, (row) => row.key === key, { statement }),
    findAccountLoans: async (accountNumbers) =>
      tables
        .selectRows(applications, ({ abaAccountNo }) => accountNumbers.includes(abaAccountNo))
        .flatMap(({ id, abaAccountNo }) =>
          tables
            .selectRows(loans, (loan) => loan.applicationId === id)
            .map((loan) => ({ accountNo: abaAccountNo, loan })),
        ),
  };
}
