import { eq, getTableColumns } from 'drizzle-orm';
import { loans } from '../../loans/tables';
import { matchAny, type Connection } from '../../platform/database/sql';
import { requireFound } from '../../platform/refusal';
import type { JournalStore } from '../store';
import { journalEntries } from '../tables';
import { buildRangeKeyset, matchRange, sumColumn } from './expressions';

const accountSums = {
  bank: sumColumn(journalEntries.bank),
  loansReceivable: sumColumn(journalEntries.loansReceivable),
  interestIncome: sumColumn(journalEntries.interestIncome),
  serviceFeeIncome: sumColumn(journalEntries.serviceFeeIncome),
  lateFeeIncome: sumColumn(journalEntries.lateFeeIncome),
  refundsOwed: sumColumn(journalEntries.refundsOwed),
  unmatchedReceipts: sumColumn(journalEntries.unmatchedReceipts),
};

export function createJournalStore(connection: Connection): JournalStore {
  return {
    listJournal(range, page, direction) {
      const { postedAt, id } = journalEntries;
      const keyset = buildRangeKeyset(range, page, direction, postedAt, id);
      return connection
        .select({ ...getTableColumns(journalEntries), paymentRef: loans.paymentRef })
        .from(journalEntries)
        .leftJoin(loans, eq(loans.id, journalEntries.loanId))
        .where(keyset.where)
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
    async sumJournal(range) {
      const [amounts] = await connection
        .select(accountSums)
        .from(journalEntries)
        .where(matchRange(journalEntries.postedAt, range));
      return requireFound(amounts);
    },
    async sumJournalByLoan(loanIds) {
      const rows = await connection
        .select({ loanId: journalEntries.loanId, ...accountSums })
        .from(journalEntries)
        .where(matchAny(journalEntries.loanId, 'loanIds'))
        .groupBy(journalEntries.loanId)
        .execute({ loanIds });
      return new Map(rows.map(({ loanId, ...amounts }) => [loanId, amounts]));
    },
  };
}
