import { z } from 'zod';
import { createTextField } from '../common/fields';
import type { RouteTable } from '../common/route';
import {
  createPageSchema,
  idParams,
  idSchema,
  pageQuery,
  timestampSchema,
} from '../common/schemas';

export const TICKET_STATUSES = ['open', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export const MAX_TICKET_MESSAGE_LENGTH = 2_000;

export const ticketSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    message: z.string(),
    status: z.enum(TICKET_STATUSES),
    createdAt: timestampSchema,
    replies: z
      .array(z.object({ id: idSchema, message: z.string(), createdAt: timestampSchema }))
      .describe('Oldest first'),
  })
  .meta({ id: 'SupportTicket' });
export type Ticket = z.infer<typeof ticketSchema>;

const staffTicketSchema = ticketSchema.extend({
  borrower: z.object({
    fullName: z.string().nullable().describe('Null without a profile'),
    phone: z.string(),
    isDeleted: z.boolean(),
  }),
});
export type StaffTicket = z.infer<typeof staffTicketSchema>;

export const ticketMessageBody = z.object({ message: createTextField(MAX_TICKET_MESSAGE_LENGTH) });

export const supportRoutes = {
  createTicket: {
    method: 'POST',
    path: '/support',
    summary: 'Open a support ticket',
    access: ['borrower'],
    body: ticketMessageBody,
    reply: ticketSchema,
  },
  listOwnTickets: {
    method: 'GET',
    path: '/support',
    summary: "List the borrower's tickets, newest first",
    access: ['borrower'],
    query: pageQuery,
    reply: createPageSchema(ticketSchema),
  },
  listTickets: {
    method: 'GET',
    path: '/tickets',
    summary: 'List open tickets, oldest first, or closed tickets, newest first',
    access: ['officer'],
    query: pageQuery.extend({ status: z.enum(TICKET_STATUSES).default('open') }),
    reply: createPageSchema(staffTicketSchema),
  },
  replyToTicket: {
    method: 'POST',
    path: '/tickets/:id/replies',
    summary: 'Reply to an open ticket, and optionally close it',
    access: ['officer'],
    params: idParams,
    body: ticketMessageBody.extend({ closesTicket: z.boolean().default(false) }),
    reply: ticketSchema,
  },
  closeTicket: {
    method: 'POST',
    path: '/tickets/:id/close',
    summary: 'Close an open ticket',
    access: ['officer'],
    params: idParams,
    reply: ticketSchema,
  },
} as const satisfies RouteTable;
