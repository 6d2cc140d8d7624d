import { profiles } from '@ponleu/server/borrowers/tables';
import {
  getTicketPageKey,
  NEWEST_TICKETS_PAGE,
  type SupportStore,
} from '@ponleu/server/support/store';
import { supportTickets } from '@ponleu/server/support/tables';
import type { MemoryTables } from './memory-tables';
import { selectPage } from './select-page';

export function createSupportStore(tables: MemoryTables): SupportStore {
  return {
    insertTicket: async (ticket) => tables.insertRows(supportTickets, [ticket]),
    lockTicket: async (id) => tables.findRow(supportTickets, (row) => row.id === id),
    updateTicket: async ({ id, status, replies }) =>
      tables.updateRows(supportTickets, (row) => row.id === id, { status, replies }),
    async findBorrowerTickets(userId, page = NEWEST_TICKETS_PAGE) {
      const tickets = tables.selectRows(supportTickets, (row) => row.userId === userId);
      return selectPage(tickets, page, 'desc', getTicketPageKey);
    },
    async listTickets(status, direction, page) {
      const tickets = tables.selectRows(supportTickets, (row) => row.status === status);
      return selectPage(tickets, page, direction, getTicketPageKey).map((ticket) => ({
        ...ticket,
        fullName: tables.findRow(profiles, (row) => row.userId === ticket.userId)?.fullName ?? null,
      }));
    },
  };
}
