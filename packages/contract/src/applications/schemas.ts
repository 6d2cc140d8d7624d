import { APPLICATION_STATUSES, TERM_MONTHS } from '@ponleu/rules';
import { z } from 'zod';
import { LANGUAGES } from '../common/language';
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

const accountHiddenSchema = z
  .literal(true)
  .optional()
  .describe('The account number is masked, because the caller has not claimed a payout to it');

export const offerSchema = costSchema
  .extend({
    installments: z.array(z.object({ seq: z.int(), dueDay: z.int(), amountDue: decimalSchema })),
    expiresAt: timestampSchema,
    abaAccountNo: z.string(),
    abaHolderName: z.string(),
    isAccountHidden: accountHiddenSchema,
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

export const sha256Schema = z.hash('sha256').toLowerCase();

export const agreementSchema = z
  .object({
    language: z.enum(LANGUAGES),
    text: z
      .string()
      .describe('Blank lines separate sections. The first line of each is its heading'),
    sha256: sha256Schema.describe("The hex digest of the unmasked text's UTF-8 bytes"),
  })
  .meta({ id: 'Agreement' });
export type Agreement = z.infer<typeof agreementSchema>;

export const signedAgreementSchema = agreementSchema
  .extend({
    signedName: z.string(),
    signedAt: timestampSchema,
    paymentRef: z.string(),
    isAccountHidden: accountHiddenSchema,
  })
  .meta({ id: 'SignedAgreement' });
export type SignedAgreement = z.infer<typeof signedAgreementSchema>;
