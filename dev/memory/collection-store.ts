import {
  getContactPageKey,
  getOverduePageKey,
  type CollectionStore,
} from '@ponleu/server/collections/store';
import { contactLogs, type ContactRecord } from '@ponleu/server/collections/tables';
import { loans } from '@ponleu/server/loans/tables';
import type { PageRequest } from '@ponleu/server/platform/pagination';
import type { MemoryTables } from './memory-tables';
import { selectPage } from './select-page';

export function createCollectionStore(tables: MemoryTables): CollectionStore {
  function selectContacts(loanId: string, page: PageRequest): ContactRecord[] {
    const contacts = tables.selectRows(contactLogs, (row) => row.loanId === loanId);
    return selectPage(contacts, page, 'desc', getContactPageKey);
  }

  return {
    async listOverdueLoans(today, page) {
      const overdue = tables.selectRows(
        loans,
        ({ overdueFrom }) => overdueFrom !== null && overdueFrom <= today,
      );
      return selectPage(overdue, page, 'asc', getOverduePageKey);
    },
    findContactsSince: async (borrowerIds, since) =>
      tables.selectRows(
        contactLogs,
        (row) => borrowerIds.includes(row.borrowerId) && row.at >= since,
      ),
    findLastContacts: async (loanIds) =>
      loanIds.flatMap((loanId) => selectContacts(loanId, { after: null, limit: 1 })),
    listContacts: async (loanId, page) => selectContacts(loanId, page),
    insertContact: async (contact) => tables.insertRows(contactLogs, [contact]),
    lockContact: async (id) => tables.findRow(contactLogs, (row) => row.id === id),
    updateOutcome: async (id, outcome) =>
      tables.updateRows(contactLogs, (row) => row.id === id, { outcome }),
  };
}
