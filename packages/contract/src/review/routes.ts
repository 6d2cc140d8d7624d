import { z } from 'zod';
import { profileSchema } from '../borrowers/routes';
import type { RouteTable } from '../common/route';
import { createPageSchema, decimalSchema, idParams, idSchema, pageQuery } from '../common/schemas';
import { documentSlotSchema } from '../documents/routes';
import { loanSchema } from '../loans/schemas';
import { borrowerSummarySchema } from '../search/routes';
import { staffApplicationSchema } from './schemas';

export type { StaffApplication } from './schemas';

const frozenDetailsSchema = profileSchema.pick({
  fullName: true,
  dob: true,
  idNumber: true,
  idExpiry: true,
  employer: true,
  monthlyIncomeUsd: true,
  abaAccountNo: true,
  abaHolderName: true,
});
export type FrozenDetails = z.infer<typeof frozenDetailsSchema>;
export const FROZEN_FIELDS = frozenDetailsSchema.keyof().options;

const reviewPhotoSchema = documentSlotSchema.extend({
  id: idSchema,
  isNew: z.boolean().describe('True if there is a previous application and it lacks this photo'),
});
export type ReviewPhoto = z.infer<typeof reviewPhotoSchema>;

const linkedAccountSchema = borrowerSummarySchema.extend({
  hasSameIdNumber: z.boolean(),
  hasSameAbaAccount: z.boolean(),
});
export type LinkedAccount = z.infer<typeof linkedAccountSchema>;

const reviewSchema = z.object({
  application: staffApplicationSchema,
  borrower: borrowerSummarySchema,
  details: frozenDetailsSchema,
  isAccountHidden: z
    .boolean()
    .describe(
      'The borrower has a payout that the caller has not claimed, so account numbers are masked and statement photos are omitted',
    ),
  photos: z.array(reviewPhotoSchema).describe('Identity photos, then statements by month'),
  affordability: z.object({
    installment: decimalSchema.describe('The largest installment of the requested amount'),
    incomeSharePct: decimalSchema.nullable().describe('Null when there is no income'),
  }),
  loan: loanSchema.nullable(),
  earlierLoans: z.array(loanSchema).describe('Newest first'),
  previous: z
    .object({
      application: staffApplicationSchema,
      changes: z.array(
        z.object({ field: z.enum(FROZEN_FIELDS), before: z.string(), after: z.string() }),
      ),
    })
    .nullable(),
  linkedAccounts: z.array(linkedAccountSchema),
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewRoutes = {
  listQueue: {
    method: 'GET',
    path: '/queue',
    summary: 'List undecided applications, oldest first',
    access: ['officer'],
    query: pageQuery,
    reply: createPageSchema(staffApplicationSchema),
  },
  getReview: {
    method: 'GET',
    path: '/applications/:id/review',
    summary: 'Read all that a decision needs. The first read moves the application to under_review',
    access: ['officer'],
    params: idParams,
    reply: reviewSchema,
  },
} as const satisfies RouteTable;
