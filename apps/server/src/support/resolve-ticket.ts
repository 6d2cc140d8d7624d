import type { RouteInput, Ticket } from '@ponleu/contract';
import { recordAudit } from '../audit/record-audit';
import { queueMessage } from '../messages/queue-message';
import type { UserContext } from '../platform/context';
import { generateId } from '../platform/ids';
import { Refusal, requireFound } from '../platform/refusal';
import { presentTicket } from './present-ticket';
import type { TicketRecord } from './tables';

async function lockOpenTicket({ stores }: UserContext, id: string): Promise<TicketRecord> {
  const ticket = requireFound(await stores.support.lockTicket(id));
  if (ticket.status === 'closed') throw new Refusal('ticket_closed');
  return ticket;
}

async function saveTicket(
  context: UserContext,
  ticket: TicketRecord,
  action: 'ticket_replied' | 'ticket_closed',
): Promise<TicketRecord> {
  await Promise.all([
    context.stores.support.updateTicket(ticket),
    recordAudit(context, { action, borrowerId: ticket.userId, details: { ticketId: ticket.id } }),
  ]);
  return ticket;
}

function saveAsClosed(context: UserContext, ticket: TicketRecord): Promise<TicketRecord> {
  return saveTicket(context, { ...ticket, status: 'closed' }, 'ticket_closed');
}

export async function replyToTicket(
  context: UserContext,
  { params, body }: RouteInput<'replyToTicket'>,
): Promise<Ticket> {
  const { stores, actor, now } = context;
  const ticket = await lockOpenTicket(context, params.id);
  const borrower = requireFound(await stores.users.findUser(ticket.userId));
  if (borrower.deletedAt) throw new Refusal('ticket_account_deleted');

  const reply = {
    id: generateId(),
    officerId: actor.id,
    message: body.message,
    createdAt: now.toISOString(),
  };
  const replied = await saveTicket(
    context,
    { ...ticket, replies: [...ticket.replies, reply] },
    'ticket_replied',
  );
  await queueMessage(context, {
    userId: borrower.id,
    subjectId: ticket.id,
    content: { kind: 'support_reply' },
  });
  return presentTicket(body.closesTicket ? await saveAsClosed(context, replied) : replied);
}

export async function closeTicket(
  context: UserContext,
  { params }: RouteInput<'closeTicket'>,
): Promise<Ticket> {
  const ticket = await lockOpenTicket(context, params.id);
  return presentTicket(await saveAsClosed(context, ticket));
}
