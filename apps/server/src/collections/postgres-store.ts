import { and, desc, eq, getTableColumns, gte, lt, lte, sql } from 'drizzle-orm';
import { loans } from '../loans/tables';
import { buildKeyset } from '../platform/database/keyset';
import { matchAny, type Connection } from '../platform/database/sql';
import type { CollectionStore } from './store';
import { contactLogs } from './tables';

export function createCollectionStore(connection: Connection): CollectionStore {
  const selectContactsSince = connection
    .select()
    .from(contactLogs)
    .where(
      and(
        matchAny(contactLogs.borrowerId, 'borrowerIds'),
        gte(contactLogs.at, sql.placeholder('since')),
      ),
    )
    .prepare('select_contacts_since');
  const lastContactId = connection
    .select({ id: contactLogs.id })
    .from(contactLogs)
    .where(eq(contactLogs.loanId, loans.id))
    .orderBy(desc(contactLogs.at), desc(contactLogs.id))
    .limit(1);
  const selectLastContacts = connection
    .select(getTableColumns(contactLogs))
    .from(loans)
    .innerJoin(contactLogs, eq(contactLogs.id, lastContactId))
    .where(matchAny(loans.id, 'loanIds'))
    .prepare('select_last_contacts');
  return {
    listOverdueLoans(today, page) {
      const keyset = buildKeyset(page, 'asc', loans.nextDueDate, loans.id);
      // Implied by the overdueFrom condition. It ends the index scan before loans that are not due.
      const isPastDue = lt(loans.nextDueDate, today);
      return connection
        .select()
        .from(loans)
        .where(and(lte(loans.overdueFrom, today), isPastDue, keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
    findContactsSince: (borrowerIds, since) => selectContactsSince.execute({ borrowerIds, since }),
    findLastContacts: (loanIds) => selectLastContacts.execute({ loanIds }),
    listContacts(loanId, page) {
      const keyset = buildKeyset(page, 'desc', contactLogs.at, contactLogs.id);
      return connection
        .select()
        .from(contactLogs)
        .where(and(eq(contactLogs.loanId, loanId), keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
    async insertContact(contact) {
      await connection.insert(contactLogs).values(contact);
    },
    async lockContact(id) {
      const [contact] = await connection
        .select()
        .from(contactLogs)
        .where(eq(contactLogs.id, id))
        .for('no key update');
      return contact;
    },
    async updateOutcome(id, outcome) {
      await connection.update(contactLogs).set({ outcome }).where(eq(contactLogs.id, id));
    },
  };
}
