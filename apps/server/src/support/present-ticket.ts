import type { Ticket } from '@ponleu/contract';
import type { TicketRecord } from './tables';

export function presentTicket(ticket: TicketRecord): Ticket {
  return {
    id: ticket.id,
    userId: ticket.userId,
    message: ticket.message,
    status: ticket.status,
    createdAt: ticket.createdAt.toISOString(),
    replies: ticket.replies.map(({ id, message, createdAt }) => ({ id, message, createdAt })),
  };
}
