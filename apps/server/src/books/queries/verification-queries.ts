import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { bankTransactions, installments, loans } from '../../loans/tables';
import { buildKeyset } from '../../platform/database/keyset';
import { matchAny, type Connection } from '../../platform/database/sql';
import type { VerificationStore } from '../store';
import { matchAfter } from './expressions';

export function createVerificationStore(connection: Connection): VerificationStore {
  const { id, key, loanId, recordedAt, status } = bankTransactions;
  return {
    listAllLoans: ({ after, limit }) =>
      connection
        .select()
        .from(loans)
        .where(matchAfter(loans.id, after))
        .orderBy(loans.id)
        .limit(limit),
    findInstallments: (loanIds) =>
      connection
        .select()
        .from(installments)
        .where(matchAny(installments.loanId, 'loanIds'))
        .execute({ loanIds }),
    listUnmatchedReceipts(page) {
      const keyset = buildKeyset(page, 'asc', recordedAt, id);
      return connection
        .select()
        .from(bankTransactions)
        .where(and(isNull(loanId), eq(status, 'unmatched'), keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
    countLoanTransactions: async () => connection.$count(bankTransactions, isNotNull(loanId)),
    listLoanTransactions: ({ after, limit }) =>
      connection
        .select()
        .from(bankTransactions)
        .where(and(isNotNull(loanId), matchAfter(key, after)))
        .orderBy(key)
        .limit(limit),
  };
}
