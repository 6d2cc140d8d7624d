import type { Router } from '../platform/http/router';
import { createTicket } from './create-ticket';
import { listOwnTickets, listTickets } from './read-tickets';
import { closeTicket, replyToTicket } from './resolve-ticket';

export function registerSupportRoutes(router: Router): void {
  router.addCommand('createTicket', createTicket);
  router.addHandler('listOwnTickets', listOwnTickets);
  router.addHandler('listTickets', listTickets);
  router.addCommand('replyToTicket', replyToTicket);
  router.addCommand('closeTicket', closeTicket);
}
