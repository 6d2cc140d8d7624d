import { z } from 'zod';
import { nameField, termMonthsField, wholeDollarsField } from '../common/fields';
import type { RouteTable } from '../common/route';
import { idParams } from '../common/schemas';
import { documentSlotSchema } from '../documents/routes';
import { loanSchema } from '../loans/schemas';
import {
  agreementSchema,
  applicationSchema,
  DECLINE_REASONS,
  sha256Schema,
  signedAgreementSchema,
} from './schemas';

export * from './schemas';

export const applicationRoutes = {
  submitApplication: {
    method: 'POST',
    path: '/applications',
    summary: 'Apply for a loan',
    access: ['borrower'],
    body: z.object({ amountUsd: wholeDollarsField, termMonths: termMonthsField }),
    reply: applicationSchema,
  },
  getApplication: {
    method: 'GET',
    path: '/applications/:id',
    summary: "Read an application. An officer's first read moves it to under_review",
    access: ['borrower', 'officer'],
    params: idParams,
    reply: applicationSchema,
  },
  approveApplication: {
    method: 'POST',
    path: '/applications/:id/approve',
    summary: 'Offer up to the requested amount',
    access: ['officer'],
    params: idParams,
    body: z.object({ amountUsd: wholeDollarsField }),
    reply: applicationSchema,
  },
  declineApplication: {
    method: 'POST',
    path: '/applications/:id/decline',
    summary: 'Decline an application with a reason (officer), or an offer (borrower)',
    access: ['borrower', 'officer'],
    params: idParams,
    body: z.object({ reason: z.enum(DECLINE_REASONS).optional() }),
    reply: applicationSchema,
  },
  requestRetakes: {
    method: 'POST',
    path: '/applications/:id/retakes',
    summary: 'Ask the borrower to retake photos',
    access: ['officer'],
    params: idParams,
    body: z.object({ slots: z.array(documentSlotSchema).min(1).max(10) }),
    reply: applicationSchema,
  },
  acceptOffer: {
    method: 'POST',
    path: '/applications/:id/accept',
    summary: "Sign the offer's agreement, in the language of Accept-Language",
    access: ['borrower'],
    params: idParams,
    body: z.object({
      signedName: nameField,
      agreementSha256: sha256Schema
        .optional()
        .describe('The hash of the agreement that was shown. A differing one is refused'),
    }),
    reply: loanSchema,
  },
  getOfferAgreement: {
    method: 'GET',
    path: '/applications/:id/agreement',
    summary: 'Read the agreement of an open offer, in the language of Accept-Language',
    access: ['borrower'],
    params: idParams,
    reply: agreementSchema,
  },
  getLoanAgreement: {
    method: 'GET',
    path: '/loans/:id/agreement',
    summary: 'Read the agreement exactly as it was signed',
    access: ['borrower', 'officer'],
    params: idParams,
    reply: signedAgreementSchema,
  },
} as const satisfies RouteTable;
