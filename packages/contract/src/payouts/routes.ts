import { z } from 'zod';
import type { RouteTable } from '../common/route';
import {
  createPageSchema,
  decimalSchema,
  idParams,
  idSchema,
  pageQuery,
  timestampSchema,
} from '../common/schemas';

const payoutSchema = z
  .object({
    loanId: idSchema,
    borrowerName: z.string(),
    principal: decimalSchema,
    paymentRef: z.string(),
    signedAt: timestampSchema,
    claim: z
      .object({ officerId: idSchema, officerName: z.string(), claimedAt: timestampSchema })
      .nullable(),
    account: z
      .object({ abaAccountNo: z.string(), abaHolderName: z.string() })
      .nullable()
      .describe('Null unless the caller holds the claim'),
  })
  .meta({ id: 'Payout' });
export type Payout = z.infer<typeof payoutSchema>;

const claimRoute = {
  method: 'POST',
  access: ['officer'],
  params: idParams,
  reply: payoutSchema.pick({ claim: true }),
} as const;

export const payoutRoutes = {
  listPayouts: {
    method: 'GET',
    path: '/payouts',
    summary: 'List signed loans that await disbursement, oldest first',
    access: ['officer'],
    query: pageQuery,
    reply: createPageSchema(payoutSchema),
  },
  claimPayout: {
    ...claimRoute,
    path: '/loans/:id/claim',
    summary: 'Claim a payout, or take it over from the officer named in takeOverFrom',
    body: z.object({ takeOverFrom: idSchema.optional() }),
  },
  releasePayout: {
    ...claimRoute,
    path: '/loans/:id/claim/release',
    summary: "Give up the caller's claim on a payout",
  },
} as const satisfies RouteTable;
