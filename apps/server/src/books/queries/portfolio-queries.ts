import type { IsoDate } from '@ponleu/rules';
import { and, between, count, eq, isNotNull, lte, ne, sql } from 'drizzle-orm';
import { applications } from '../../applications/tables';
import { bankTransactions, installments, loans } from '../../loans/tables';
import { buildKeyset } from '../../platform/database/keyset';
import type { Connection } from '../../platform/database/sql';
import { requireFound } from '../../platform/refusal';
import type { PortfolioStore } from '../store';
import { buildRangeKeyset, sumColumn } from './expressions';

export function createPortfolioStore(connection: Connection): PortfolioStore {
  return {
    listOverpaidLoans(page) {
      const keyset = buildKeyset(page, 'asc', loans.signedAt, loans.id);
      return connection
        .select()
        .from(loans)
        .where(and(sql`${loans.refundDueCents} > 0`, keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
    sumPrincipalByNextDueDate: () =>
      connection
        .select({
          nextDueDate: sql<IsoDate>`${loans.nextDueDate}`,
          loanCount: count(),
          principalCents: sumColumn(loans.outstandingPrincipalCents),
        })
        .from(loans)
        .where(isNotNull(loans.nextDueDate))
        .groupBy(loans.nextDueDate),
    async sumUnpaidInstallments(firstDueDate, lastDueDate) {
      const [totals] = await connection
        .select({
          installmentCount: count(),
          amountDueCents: sumColumn(installments.amountDueCents),
          lateFeeCents: sumColumn(installments.lateFeeCents),
          amountPaidCents: sumColumn(installments.amountPaidCents),
        })
        .from(loans)
        .innerJoin(installments, eq(installments.loanId, loans.id))
        .where(
          and(
            // Redundant, but it lets an index skip every settled loan.
            lte(loans.nextDueDate, lastDueDate),
            between(installments.dueDate, firstDueDate, lastDueDate),
            ne(installments.status, 'paid'),
          ),
        );
      return requireFound(totals);
    },
    listDecisions(start, page) {
      const keyset = buildRangeKeyset(
        { start },
        page,
        'asc',
        applications.decidedAt,
        applications.id,
      );
      return connection
        .select({
          id: applications.id,
          submittedAt: applications.submittedAt,
          decidedAt: sql`${applications.decidedAt}`.mapWith(applications.decidedAt),
        })
        .from(applications)
        .where(keyset.where)
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
    sumTransfers(periodStarts) {
      // LEAST ignores a null argument.
      const time = sql`least(${bankTransactions.occurredAt}, ${bankTransactions.recordedAt})`;
      const periodIndex = sql<number>`width_bucket(${time}, ${sql.param(periodStarts)}::timestamptz[]) - 1`;
      return connection
        .select({
          periodIndex: periodIndex.as('period_index'),
          status: bankTransactions.status,
          amountCents: sumColumn(bankTransactions.amountCents),
        })
        .from(bankTransactions)
        .where(sql`${time} >= ${periodStarts[0]}`)
        .groupBy((row) => [row.periodIndex, row.status]);
    },
  };
}
