import { z } from 'zod';
import type { RouteTable } from '../common/route';
import { idSchema, timestampSchema } from '../common/schemas';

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

export const messageRoutes = {} as const satisfies RouteTable;
