import { z } from 'zod';
import { applicationSchema, offerSchema } from '../applications/schemas';

/** Its offer omits the account, which an officer gets by claiming the payout. */
export const staffApplicationSchema = applicationSchema.extend({
  offer: offerSchema.omit({ abaAccountNo: true }).nullable(),
  reviewerName: z.string().nullable().describe('Who has it open, or who decided it'),
});
export type StaffApplication = z.infer<typeof staffApplicationSchema>;
