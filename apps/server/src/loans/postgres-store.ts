import { and, eq, inArray, lte, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { journalEntries } from '../books/tables';
import { buildKeyset } from '../platform/database/keyset';
import {
  matchAny,
  prepareBulkInsert,
  prepareBulkUpdate,
  type Connection,
} from '../platform/database/sql';
import { FIGURE_NAMES } from './figures';
import type { LoanStore } from './store';
import { bankTransactions, installments, loanEntries, loans } from './tables';

export function createLoanStore(connection: Connection): LoanStore {
  const isSelected = or(matchAny(loans.id, 'loanIds'), matchAny(loans.paymentRef, 'paymentRefs'));
  const selectLoans = connection.select().from(loans).where(isSelected).prepare('select_loans');
  const lockLoans = connection
    .select()
    .from(loans)
    .where(isSelected)
    .orderBy(loans.id)
    .for('no key update')
    .prepare('lock_loans');
  const selectEntries = connection
    .select()
    .from(loanEntries)
    .where(matchAny(loanEntries.loanId, 'loanIds'))
    .prepare('select_loan_entries');
  const hasKey = matchAny(bankTransactions.key, 'keys');
  const selectTransactions = connection
    .select()
    .from(bankTransactions)
    .where(hasKey)
    .prepare('select_bank_transactions');
  const lockTransactions = connection
    .select()
    .from(bankTransactions)
    .where(hasKey)
    .orderBy(bankTransactions.key)
    .for('update')
    .prepare('lock_bank_transactions');

  return {
    findLoans: ({ loanIds = [], paymentRefs = [] }) =>
      selectLoans.execute({ loanIds, paymentRefs }),
    lockLoans: ({ loanIds = [], paymentRefs = [] }) => lockLoans.execute({ loanIds, paymentRefs }),
    async findDueLoanIds(today, limit) {
      const rows = await connection
        .select({ id: loans.id })
        .from(loans)
        .where(lte(loans.nextChangeOn, today))
        .orderBy(loans.nextChangeOn)
        .limit(limit);
      return rows.map(({ id }) => id);
    },
    findBorrowerLoans: (userId) =>
      connection
        .select()
        .from(loans)
        .where(eq(loans.userId, userId))
        .orderBy(loans.signedAt, loans.id),
    listBorrowerLoans(userId, page) {
      const keyset = buildKeyset(page, 'desc', loans.signedAt, loans.id);
      return connection
        .select()
        .from(loans)
        .where(and(eq(loans.userId, userId), keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
    insertLoans: prepareBulkInsert(connection, loans),
    updateLoans: prepareBulkUpdate(connection, loans, {
      statementName: 'update_loans',
      keyNames: ['id'],
      columnNames: [
        'claimedBy',
        'claimedAt',
        'disbursedAt',
        'bankTxnId',
        'cancelledAt',
        ...FIGURE_NAMES,
      ],
    }),

    insertInstallments: prepareBulkInsert(connection, installments),
    updateInstallments: prepareBulkUpdate(connection, installments, {
      statementName: 'update_installments',
      keyNames: ['loanId', 'seq'],
      columnNames: ['dueDate', 'amountDueCents', 'amountPaidCents', 'lateFeeCents', 'status'],
    }),
    async deleteInstallments(loanId) {
      await connection.delete(installments).where(eq(installments.loanId, loanId));
    },

    async findEntry(id) {
      const [entry] = await connection.select().from(loanEntries).where(eq(loanEntries.id, id));
      return entry;
    },
    findEntries: (loanIds) => selectEntries.execute({ loanIds }),
    listPayments(page) {
      const keyset = buildKeyset(page, 'desc', loanEntries.recordedAt, loanEntries.id);
      const reversals = alias(loanEntries, 'reversals');
      return connection
        .select({
          entry: loanEntries,
          reversedAt: reversals.recordedAt,
          borrowerName: loans.borrowerName,
          paymentRef: loans.paymentRef,
        })
        .from(loanEntries)
        .innerJoin(loans, eq(loans.id, loanEntries.loanId))
        .leftJoin(reversals, eq(reversals.reversesEntryId, loanEntries.id))
        .where(and(eq(loanEntries.kind, 'payment'), keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
    insertEntries: prepareBulkInsert(connection, loanEntries),

    findBankTransactions: (keys) => selectTransactions.execute({ keys }),
    lockBankTransactions: (keys) => lockTransactions.execute({ keys }),
    insertBankTransactions: prepareBulkInsert(connection, bankTransactions),
    updateBankTransactions: prepareBulkUpdate(connection, bankTransactions, {
      statementName: 'update_bank_transactions',
      keyNames: ['key'],
      columnNames: ['status', 'loanId'],
    }),
    async deleteBankTransactions(keys) {
      if (keys.length > 0)
        await connection.delete(bankTransactions).where(inArray(bankTransactions.key, [...keys]));
    },

    insertJournalEntries: prepareBulkInsert(connection, journalEntries),
  };
}
