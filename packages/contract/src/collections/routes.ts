import { z } from 'zod';
import { createOptionalTextField, createTextField } from '../common/fields';
import type { RouteTable } from '../common/route';
import {
  createPageSchema,
  decimalSchema,
  idParams,
  idSchema,
  pageQuery,
  timestampSchema,
} from '../common/schemas';
import { staffLoanSchema } from '../loans/schemas';
import { noticeSchema } from '../notices/routes';

const CONTACT_CHANNELS = ['call', 'sms', 'in_app'] as const;
export type ContactChannel = (typeof CONTACT_CHANNELS)[number];

const MAX_NOTE_LENGTH = 1_000;

const contactSchema = z
  .object({
    id: idSchema,
    loanId: idSchema,
    agentId: idSchema,
    agentName: z.string(),
    channel: z.enum(CONTACT_CHANNELS),
    note: z.string(),
    outcome: z.string().nullable().describe('What the agent recorded after a call'),
    at: timestampSchema,
  })
  .meta({ id: 'ContactLog' });
export type Contact = z.infer<typeof contactSchema>;

const overdueLoanSchema = staffLoanSchema.extend({
  amountToClear: decimalSchema.describe('Paying this today leaves nothing due or late'),
  contactsLeftToday: z.int().describe("Across all agents, channels and the borrower's loans"),
  contactBlock: z
    .object({
      reason: z.enum(['outside_contact_hours', 'contact_limit']),
      allowedAt: timestampSchema,
    })
    .nullable()
    .describe('Null while contact is allowed'),
  isBorrowerDeleted: z.boolean().describe('A reversal can reopen the loan of a deleted account'),
  lastContact: contactSchema.nullable(),
  paymentNotice: noticeSchema.nullable(),
});
export type OverdueLoan = z.infer<typeof overdueLoanSchema>;

/** It has no recipient and no message text: both are fixed by the server. */
export const contactBody = z.object({
  channel: z.enum(CONTACT_CHANNELS),
  note: createOptionalTextField(MAX_NOTE_LENGTH).nullish(),
});

export const callOutcomeBody = z.object({ outcome: createTextField(MAX_NOTE_LENGTH) });

const access = ['officer', 'collector'] as const;

export const collectionRoutes = {
  listOverdueLoans: {
    method: 'GET',
    path: '/overdue',
    summary: 'List overdue loans, most days past due first',
    access,
    query: pageQuery,
    reply: createPageSchema(overdueLoanSchema),
  },
  logContact: {
    method: 'POST',
    path: '/loans/:id/contacts',
    summary: 'Log a call to the borrower of an overdue loan, or send them the fixed text',
    access,
    params: idParams,
    body: contactBody,
    reply: contactSchema,
  },
  listContacts: {
    method: 'GET',
    path: '/loans/:id/contacts',
    summary: "List a loan's contact log, newest first",
    access,
    params: idParams,
    query: pageQuery,
    reply: createPageSchema(contactSchema),
  },
  recordCallOutcome: {
    method: 'POST',
    path: '/contacts/:id/outcome',
    summary: "Record, once, the outcome of the agent's own call",
    access,
    params: idParams,
    body: callOutcomeBody,
    reply: contactSchema,
  },
} as const satisfies RouteTable;
