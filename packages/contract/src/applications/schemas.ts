import { APPLICATION_STATUSES, TERM_MONTHS } from '@ponleu/rules';
import { z } from 'zod';
import { decimalSchema, idSchema, timestampSchema } from '../common/schemas';
import { documentSlotSchema } from '../documents/routes';
import { costSchema } from '../loans/schemas';

export const DECLINE_REASONS = [
  'insufficient_income',
  'identity_not_verified',
  'documents_unclear',
  'existing_debt',
  'other',
] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

export const offerSchema = costSchema
  .extend({
    installments: z.array(z.object({ seq: z.int(), dueDay: z.int(), amountDue: decimalSchema })),
    expiresAt: timestampSchema,
    abaAccountNo: z.string(),
    abaHolderName: z.string(),
  })
  .meta({ id: 'Offer' });
export type Offer = z.infer<typeof offerSchema>;

export const applicationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    fullName: z.string(),
    amountUsd: z.int(),
    termMonths: z.literal(TERM_MONTHS),
    status: z.enum(APPLICATION_STATUSES),
    declineReason: z.enum(DECLINE_REASONS).nullable(),
    submittedAt: timestampSchema,
    decidedAt: timestampSchema.nullable(),
    reviewerId: idSchema.nullable(),
    decisionDueAt: timestampSchema,
    flagged: z.boolean(),
    retakes: z.array(documentSlotSchema).describe('Photos that the borrower must still retake'),
    offer: offerSchema.nullable(),
  })
  .meta({ id: 'Application' });
export type Application = z.infer<typeof applicationSchema>;
