import { and, eq, isNull } from 'drizzle-orm';
import { applications } from '../applications/tables';
import { loans } from '../loans/tables';
import { buildKeyset } from '../platform/database/keyset';
import { matchAny, type Connection } from '../platform/database/sql';
import type { PayoutStore } from './store';

export function createPayoutStore(connection: Connection): PayoutStore {
  const isAwaiting = and(isNull(loans.disbursedAt), isNull(loans.cancelledAt));
  const selectAccounts = connection
    .select({
      id: applications.id,
      account: {
        abaAccountNo: applications.abaAccountNo,
        abaHolderName: applications.abaHolderName,
      },
    })
    .from(applications)
    .where(matchAny(applications.id, 'applicationIds'))
    .prepare('select_payout_accounts');
  const selectAwaitingPayouts = connection
    .select({ abaAccountNo: applications.abaAccountNo, claimedBy: loans.claimedBy })
    .from(applications)
    .innerJoin(loans, eq(loans.applicationId, applications.id))
    .where(and(matchAny(applications.abaAccountNo, 'accountNumbers'), isAwaiting))
    .prepare('select_awaiting_payouts');
  return {
    listAwaitingLoans(page) {
      const keyset = buildKeyset(page, 'asc', loans.signedAt, loans.id);
      return connection
        .select()
        .from(loans)
        .where(and(isAwaiting, keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
    async findAccounts(applicationIds) {
      const rows = await selectAccounts.execute({ applicationIds });
      return new Map(rows.map(({ id, account }) => [id, account]));
    },
    findAwaitingPayouts: (accountNumbers) => selectAwaitingPayouts.execute({ accountNumbers }),
  };
}
