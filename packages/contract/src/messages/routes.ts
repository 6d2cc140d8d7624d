import { z } from 'zod';
import type { RouteTable } from '../common/route';
import {
  createPageSchema,
  idParams,
  idSchema,
  pageQuery,
  timestampSchema,
} from '../common/schemas';

export * from './fixed-texts';

export const MESSAGE_KINDS = [
  'application_approved',
  'application_declined',
  'retake_requested',
  'loan_disbursed',
  'disbursement_undone',
  'loan_cancelled',
  'payment_received',
  'entry_reversed',
  'late_fees_waived',
  'refund_sent',
  'due_soon',
  'due_today',
  'grace_ending',
  'overdue_notice',
  'support_reply',
] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const messageSchema = z
  .object({
    id: idSchema,
    kind: z.enum(MESSAGE_KINDS),
    subjectId: idSchema.describe('The application, loan or ticket that the message is about'),
    title: z.string(),
    body: z.string(),
    createdAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const messageSummarySchema = messageSchema.omit({ subjectId: true, body: true });
export type MessageSummary = z.infer<typeof messageSummarySchema>;

const unreadCountReply = z.object({ unreadCount: z.int() });

export const messageRoutes = {
  listMessages: {
    method: 'GET',
    path: '/messages',
    summary: "List the borrower's inbox, newest first",
    access: ['borrower'],
    query: pageQuery,
    reply: createPageSchema(messageSchema),
  },
  markMessageRead: {
    method: 'POST',
    path: '/messages/:id/read',
    summary: 'Mark one message as read',
    access: ['borrower'],
    params: idParams,
    reply: unreadCountReply,
  },
  markMessagesReadThrough: {
    method: 'POST',
    path: '/messages/:id/read-through',
    summary: 'Mark a message and all older ones as read. Newer ones stay unread',
    access: ['borrower'],
    params: idParams,
    reply: unreadCountReply,
  },
} as const satisfies RouteTable;
