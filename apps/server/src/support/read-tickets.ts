import type { Page, RouteInput, StaffTicket, Ticket } from '@ponleu/contract';
import type { UserContext } from '../platform/context';
import { loadPage, mapPage } from '../platform/pagination';
import { requireFound } from '../platform/refusal';
import { presentTicket } from './present-ticket';
import { getTicketPageKey, type NamedTicketRecord } from './store';

export async function listOwnTickets(
  { stores, actor }: UserContext,
  { query }: RouteInput<'listOwnTickets'>,
): Promise<Page<Ticket>> {
  const tickets = await loadPage(
    query,
    (page) => stores.support.findBorrowerTickets(actor.id, page),
    getTicketPageKey,
  );
  return mapPage(tickets, presentTicket);
}

export async function listTickets(
  { stores }: UserContext,
  { query }: RouteInput<'listTickets'>,
): Promise<Page<StaffTicket>> {
  const direction = query.status === 'open' ? 'asc' : 'desc';
  const tickets = await loadPage<NamedTicketRecord>(
    query,
    (page) => stores.support.listTickets(query.status, direction, page),
    getTicketPageKey,
  );
  const users = await stores.users.findUsers(tickets.items.map(({ userId }) => userId));
  const usersById = new Map(users.map((user) => [user.id, user]));
  return mapPage(tickets, (ticket) => {
    const { phone, deletedAt } = requireFound(usersById.get(ticket.userId));
    return {
      ...presentTicket(ticket),
      borrower: { fullName: ticket.fullName, phone, isDeleted: deletedAt !== null },
    };
  });
}
