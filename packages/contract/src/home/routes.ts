import { z } from 'zod';
import { applicationSchema } from '../applications/schemas';
import type { RouteTable } from '../common/route';
import { dateSchema, decimalSchema, timestampSchema } from '../common/schemas';
import { loanSchema } from '../loans/schemas';
import { messageSummarySchema } from '../messages/routes';
import { noticeSchema } from '../notices/routes';

export const payToSchema = z.object({
  accountNo: z.string(),
  accountName: z.string(),
  khqr: z.string().nullable().describe("The KHQR payload that the lender's bank issued"),
});
export type PayTo = z.infer<typeof payToSchema>;

export const homeSchema = z.object({
  asOf: timestampSchema,
  today: dateSchema,
  fullName: z.string().nullable().describe('Null until a profile is saved'),
  isKycComplete: z
    .boolean()
    .describe('The identity is verified, or a profile and ten photos exist'),
  creditLimitUsd: z.int(),
  loan: loanSchema.nullable().describe('The oldest unsettled loan'),
  application: applicationSchema.nullable().describe('The open application'),
  lastApplication: applicationSchema.pick({ id: true, status: true }).nullable(),
  refundDue: decimalSchema.describe("Owed back, over all of the borrower's loans"),
  payTo: payToSchema,
  notice: noticeSchema.nullable().describe('The open "I have paid" notice on the loan'),
  unreadCount: z.int(),
  recentMessages: z.array(messageSummarySchema),
});
export type Home = z.infer<typeof homeSchema>;

export const homeRoutes = {
  getHome: {
    method: 'GET',
    path: '/loans/current',
    summary: 'Everything that the Home and Repay screens show',
    access: ['borrower'],
    reply: homeSchema,
  },
} as const satisfies RouteTable;
