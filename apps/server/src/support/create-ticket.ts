import { formatDateTime, localizeValue, type RouteInput, type Ticket } from '@ponleu/contract';
import { DAY_MS } from '@ponleu/rules';
import type { UserContext } from '../platform/context';
import { generateId } from '../platform/ids';
import { Refusal } from '../platform/refusal';
import { lockOwnAccount } from '../users/lock-account';
import { presentTicket } from './present-ticket';
import type { TicketRecord } from './tables';

/** For each borrower, in any 24 hours. */
export const MAX_TICKETS_PER_DAY = 20;

async function checkTicketLimit({ stores, actor, now }: UserContext): Promise<void> {
  const newest = await stores.support.findBorrowerTickets(actor.id, {
    after: null,
    limit: MAX_TICKETS_PER_DAY,
  });
  const oldestCounted = newest[MAX_TICKETS_PER_DAY - 1];
  if (!oldestCounted) return;
  const allowedAt = new Date(oldestCounted.createdAt.getTime() + DAY_MS);
  if (allowedAt <= now) return;
  throw new Refusal('ticket_limit', {
    values: { time: localizeValue(allowedAt, formatDateTime) },
    retryAfterSeconds: Math.ceil((allowedAt.getTime() - now.getTime()) / 1_000),
  });
}

export async function createTicket(
  context: UserContext,
  { body }: RouteInput<'createTicket'>,
): Promise<Ticket> {
  await lockOwnAccount(context);
  await checkTicketLimit(context);
  const ticket: TicketRecord = {
    id: generateId(),
    userId: context.actor.id,
    message: body.message,
    status: 'open',
    createdAt: context.now,
    replies: [],
  };
  await context.stores.support.insertTicket(ticket);
  return presentTicket(ticket);
}
