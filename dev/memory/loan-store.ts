import { journalEntries } from '@ponleu/server/books/tables';
import { findReversalTime } from '@ponleu/server/loans/snapshot';
import { getLoanPageKey, getPaymentPageKey, type LoanStore } from '@ponleu/server/loans/store';
import {
  bankTransactions,
  installments,
  loanEntries,
  loans,
  type LoanRecord,
} from '@ponleu/server/loans/tables';
import type { MemoryTables } from './memory-tables';
import { selectPage } from './select-page';

export function createLoanStore(tables: MemoryTables): LoanStore {
  const findLoans: LoanStore['findLoans'] = async ({ loanIds = [], paymentRefs = [] }) =>
    tables.selectRows(
      loans,
      (loan) => loanIds.includes(loan.id) || paymentRefs.includes(loan.paymentRef),
    );
  const findBankTransactions: LoanStore['findBankTransactions'] = async (keys) => {
    const keySet = new Set(keys);
    return tables.selectRows(bankTransactions, ({ key }) => keySet.has(key));
  };
  const selectBorrowerLoans = (userId: string): LoanRecord[] =>
    tables.selectRows(loans, (loan) => loan.userId === userId);

  return {
    findLoans,
    lockLoans: findLoans,
    findDueLoanIds: async (today, limit) =>
      tables
        .selectRows(loans, ({ nextChangeOn }) => nextChangeOn !== null && nextChangeOn <= today)
        .slice(0, limit)
        .map(({ id }) => id),
    findBorrowerLoans: async (userId) =>
      selectPage(
        selectBorrowerLoans(userId),
        { after: null, limit: Infinity },
        'asc',
        getLoanPageKey,
      ),
    listBorrowerLoans: async (userId, page) =>
      selectPage(selectBorrowerLoans(userId), page, 'desc', getLoanPageKey),
    insertLoans: async (rows) => tables.insertRows(loans, rows),
    async updateLoans(rows) {
      for (const row of rows) tables.updateRows(loans, ({ id }) => id === row.id, row);
    },

    insertInstallments: async (rows) => tables.insertRows(installments, rows),
    async updateInstallments(rows) {
      for (const row of rows)
        tables.updateRows(
          installments,
          ({ loanId, seq }) => loanId === row.loanId && seq === row.seq,
          row,
        );
    },
    deleteInstallments: async (loanId) =>
      tables.deleteRows(installments, (row) => row.loanId === loanId),

    findEntry: async (id) => tables.findRow(loanEntries, (entry) => entry.id === id),
    findEntries: async (loanIds) =>
      tables.selectRows(loanEntries, ({ loanId }) => loanIds.includes(loanId)),
    async listPayments(page) {
      const rows = tables.selectRows(loans).flatMap(({ id, borrowerName, paymentRef }) => {
        const entries = tables.selectRows(loanEntries, ({ loanId }) => loanId === id);
        return entries
          .filter(({ kind }) => kind === 'payment')
          .map((entry) => ({
            entry,
            reversedAt: findReversalTime(entry, entries),
            borrowerName,
            paymentRef,
          }));
      });
      return selectPage(rows, page, 'desc', getPaymentPageKey);
    },
    insertEntries: async (rows) => tables.insertRows(loanEntries, rows),

    findBankTransactions,
    lockBankTransactions: findBankTransactions,
    insertBankTransactions: async (rows) => tables.insertRows(bankTransactions, rows),
    async updateBankTransactions(rows) {
      for (const { key, status, loanId } of rows)
        tables.updateRows(bankTransactions, (row) => row.key === key, { status, loanId });
    },
    deleteBankTransactions: async (keys) =>
      tables.deleteRows(bankTransactions, ({ key }) => keys.includes(key)),

    insertJournalEntries: async (rows) => tables.insertRows(journalEntries, rows),
  };
}
