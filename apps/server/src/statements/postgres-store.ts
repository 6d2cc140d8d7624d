import { and, eq, isNull, sql } from 'drizzle-orm';
import { applications } from '../applications/tables';
import { bankTransactions, loans } from '../loans/tables';
import { buildKeyset } from '../platform/database/keyset';
import { matchAny, type Connection } from '../platform/database/sql';
import type { StatementStore } from './store';

export function createStatementStore(connection: Connection): StatementStore {
  const selectAccountLoans = connection
    .select({ accountNo: applications.abaAccountNo, loan: loans })
    .from(applications)
    .innerJoin(loans, eq(loans.applicationId, applications.id))
    .where(matchAny(applications.abaAccountNo, 'accountNumbers'))
    .prepare('select_account_loans');
  return {
    async lockImports() {
      await connection.execute(sql`select pg_advisory_xact_lock(hashtext('statement_import'))`);
    },
    listReceipts(status, page) {
      const keyset = buildKeyset(page, 'desc', bankTransactions.recordedAt, bankTransactions.id);
      return connection
        .select()
        .from(bankTransactions)
        .where(
          and(isNull(bankTransactions.loanId), eq(bankTransactions.status, status), keyset.where),
        )
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
    async updateStatementDetails(key, statement) {
      await connection
        .update(bankTransactions)
        .set({ statement })
        .where(eq(bankTransactions.key, key));
    },
    findAccountLoans: (accountNumbers) => selectAccountLoans.execute({ accountNumbers }),
  };
}
