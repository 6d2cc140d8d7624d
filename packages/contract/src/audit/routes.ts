import { DOCUMENT_KINDS } from '@ponleu/rules';
import { z } from 'zod';
import { DECLINE_REASONS } from '../applications/schemas';
import { ROLES, type RouteTable } from '../common/route';
import {
  createPageSchema,
  dateSchema,
  decimalSchema,
  idParams,
  idSchema,
  pageQuery,
  timestampSchema,
} from '../common/schemas';

export const AUDIT_ACTIONS = [
  'application_submitted',
  'application_opened',
  'application_approved',
  'application_declined',
  'retake_requested',
  'photo_retaken',
  'photo_viewed',
  'offer_accepted',
  'offer_declined',
  'payout_claimed',
  'payout_taken_over',
  'payout_released',
  'disbursement_recorded',
  'disbursement_undone',
  'loan_cancelled',
  'payment_recorded',
  'payment_imported',
  'entry_reversed',
  'late_fees_waived',
  'refund_recorded',
  'statement_imported',
  'receipt_assigned',
  'receipt_dismissed',
  'notice_dismissed',
  'contact_logged',
  'call_outcome_recorded',
  'ticket_replied',
  'ticket_closed',
  'holiday_saved',
  'holiday_deleted',
  'export_downloaded',
  'figures_rebuilt',
  'staff_added',
  'staff_disabled',
  'staff_enabled',
  'authenticator_reset',
  'account_deleted',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** The stored details that the trail shows. Parsing drops the others. */
export const auditDetailsSchema = z
  .object({
    bankTxnId: z.string(),
    reason: z.string(),
    declineReason: z.enum(DECLINE_REASONS),
    kind: z.enum(DOCUMENT_KINDS),
    monthCovered: dateSchema.nullable(),
    photoCount: z.int(),
    entryKind: z.enum(['payment', 'waiver', 'refund']),
    channel: z.enum(['call', 'sms', 'in_app']),
    previousOfficerName: z.string(),
  })
  .partial();

const auditEventSchema = z
  .object({
    id: idSchema,
    at: timestampSchema,
    action: z.enum(AUDIT_ACTIONS),
    actorRole: z.enum(ROLES).nullable().describe('Null for the command line and the worker'),
    staffName: z.string().nullable(),
    amount: decimalSchema.nullable(),
    details: auditDetailsSchema,
  })
  .meta({ id: 'AuditEvent' });
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const auditRoutes = {
  listAuditEvents: {
    method: 'GET',
    path: '/applications/:id/audit',
    summary: 'List what was done to an application and its loan, newest first',
    access: ['officer'],
    params: idParams,
    query: pageQuery,
    reply: createPageSchema(auditEventSchema),
  },
} as const satisfies RouteTable;
