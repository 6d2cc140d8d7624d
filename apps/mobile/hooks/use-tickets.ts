import type { StaffTicket, Ticket, TicketStatus } from '@ponleu/contract';
import { useCommand, type Command } from '@/hooks/use-command';
import { BORROWER_POLL_INTERVAL_MS } from '@/hooks/use-messages';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';

export function useOwnTickets(): PagedQuery<Ticket> {
  return usePagedQuery('listOwnTickets', {}, { refetchInterval: BORROWER_POLL_INTERVAL_MS });
}

export function useCreateTicket(): Command<'createTicket'> {
  return useCommand('createTicket');
}

export function useTickets(status: TicketStatus): PagedQuery<StaffTicket> {
  return usePagedQuery('listTickets', { query: { status } });
}

export function useReplyToTicket(): Command<'replyToTicket'> {
  return useCommand('replyToTicket');
}

export function useCloseTicket(): Command<'closeTicket'> {
  return useCommand('closeTicket');
}
