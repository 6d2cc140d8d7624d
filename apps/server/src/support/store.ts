import type { TicketStatus } from '@ponleu/contract';
import type { PageKey, PageRequest, SortDirection } from '../platform/pagination';
import type { TicketRecord } from './tables';

export interface NamedTicketRecord extends TicketRecord {
  /** From the borrower's profile, if there is one. */
  fullName: string | null;
}

export interface SupportStore {
  insertTicket(ticket: TicketRecord): Promise<void>;
  lockTicket(id: string): Promise<TicketRecord | undefined>;
  /** Writes status and replies. */
  updateTicket(ticket: TicketRecord): Promise<void>;
  /** Newest first. */
  findBorrowerTickets(userId: string, page?: PageRequest): Promise<TicketRecord[]>;
  listTickets(
    status: TicketStatus,
    direction: SortDirection,
    page: PageRequest,
  ): Promise<NamedTicketRecord[]>;
}

/** The default page of findBorrowerTickets. */
export const NEWEST_TICKETS_PAGE: PageRequest = { after: null, limit: 50 };

export function getTicketPageKey(ticket: TicketRecord): PageKey {
  return { at: ticket.createdAt, id: ticket.id };
}
