import type { IsoDate } from '@ponleu/rules';
import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { applications } from '../../applications/tables';
import { loanEntries, loans } from '../../loans/tables';
import type { Connection } from '../../platform/database/sql';
import { users } from '../../users/tables';
import type { ExportStore } from '../store';
import { buildRangeKeyset, matchAfter, matchRange } from './expressions';

const reversedEntries = alias(loanEntries, 'reversed_entries');

export function createExportStore(connection: Connection): ExportStore {
  return {
    listLoanExportRows: (signedRange, { after, limit }) =>
      connection
        .select({
          ...getTableColumns(loans),
          phone: users.phone,
          abaAccountNo: applications.abaAccountNo,
        })
        .from(loans)
        .innerJoin(users, eq(users.id, loans.userId))
        .innerJoin(applications, eq(applications.id, loans.applicationId))
        .where(and(matchRange(loans.signedAt, signedRange), matchAfter(loans.id, after)))
        .orderBy(loans.id)
        .limit(limit),
    listPaymentExportRows(recordedRange, page) {
      const { id, loanId, kind, amountCents, reason, recordedAt } = loanEntries;
      const keyset = buildRangeKeyset(recordedRange, page, 'asc', recordedAt, id);
      return connection
        .select({
          id,
          loanId,
          kind,
          amountCents,
          reason,
          recordedAt,
          receivedOn: sql<IsoDate>`coalesce(${reversedEntries.effectiveOn}, ${loanEntries.effectiveOn})`,
          bankTxnId: sql<string>`coalesce(${reversedEntries.bankTxnId}, ${loanEntries.bankTxnId})`,
          paymentRef: loans.paymentRef,
          borrowerName: loans.borrowerName,
        })
        .from(loanEntries)
        .innerJoin(loans, eq(loans.id, loanId))
        .leftJoin(reversedEntries, eq(reversedEntries.id, loanEntries.reversesEntryId))
        .where(and(or(eq(kind, 'payment'), eq(reversedEntries.kind, 'payment')), keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
  };
}
