import { and, eq, getTableColumns } from 'drizzle-orm';
import { profiles } from '../borrowers/tables';
import { buildKeyset } from '../platform/database/keyset';
import type { Connection } from '../platform/database/sql';
import { NEWEST_TICKETS_PAGE, type SupportStore } from './store';
import { supportTickets } from './tables';

export function createSupportStore(connection: Connection): SupportStore {
  return {
    async insertTicket(ticket) {
      await connection.insert(supportTickets).values(ticket);
    },
    async lockTicket(id) {
      const [ticket] = await connection
        .select()
        .from(supportTickets)
        .where(eq(supportTickets.id, id))
        .for('no key update');
      return ticket;
    },
    async updateTicket({ id, status, replies }) {
      await connection
        .update(supportTickets)
        .set({ status, replies })
        .where(eq(supportTickets.id, id));
    },
    findBorrowerTickets(userId, page = NEWEST_TICKETS_PAGE) {
      const keyset = buildKeyset(page, 'desc', supportTickets.createdAt, supportTickets.id);
      return connection
        .select()
        .from(supportTickets)
        .where(and(eq(supportTickets.userId, userId), keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
    listTickets(status, direction, page) {
      const keyset = buildKeyset(page, direction, supportTickets.createdAt, supportTickets.id);
      return connection
        .select({ ...getTableColumns(supportTickets), fullName: profiles.fullName })
        .from(supportTickets)
        .leftJoin(profiles, eq(profiles.userId, supportTickets.userId))
        .where(and(eq(supportTickets.status, status), keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
  };
}
