import { ACCOUNTS, ENTRY_KINDS } from '@ponleu/rules';
import { z } from 'zod';
import { dateSchema, decimalSchema, idSchema, timestampSchema } from '../common/schemas';

const journalKindSchema = z.enum([
  ...ENTRY_KINDS,
  'disbursement',
  'disbursement_undone',
  'accrual',
  'receipt',
  'receipt_dismissed',
]);
export type JournalKind = z.infer<typeof journalKindSchema>;

const accountLineSchema = z
  .object({ account: z.enum(ACCOUNTS), debit: decimalSchema, credit: decimalSchema })
  .meta({ id: 'AccountLine' });
export type AccountLine = z.infer<typeof accountLineSchema>;

export const journalEntrySchema = z.object({
  id: idSchema,
  postedAt: timestampSchema,
  kind: journalKindSchema,
  loanId: idSchema.nullable(),
  paymentRef: z.string().nullable(),
  bankTxnId: z.string().nullable(),
  lines: z.array(accountLineSchema).describe('The accounts that changed, debits first'),
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;

export const trialBalanceSchema = z.object({
  date: dateSchema,
  lines: z.array(accountLineSchema),
  totalDebit: decimalSchema,
  totalCredit: decimalSchema,
});
export type TrialBalance = z.infer<typeof trialBalanceSchema>;

export const owedRefundSchema = z.object({
  loanId: idSchema,
  paymentRef: z.string(),
  borrowerName: z.string(),
  refundDue: decimalSchema,
  settledOn: dateSchema.nullable(),
});
export type OwedRefund = z.infer<typeof owedRefundSchema>;

const weeklyCashFlowSchema = z.object({
  weekStart: dateSchema.describe('A Monday'),
  moneyOut: decimalSchema.describe('Disbursements and refunds'),
  moneyIn: decimalSchema.describe('Repayments, on the date that the bank received them'),
});
export type WeeklyCashFlow = z.infer<typeof weeklyCashFlowSchema>;

const sharePctSchema = decimalSchema.nullable().describe('Null when the whole is zero');

export const portfolioSchema = z.object({
  today: dateSchema,
  outstandingPrincipal: decimalSchema,
  loanCount: z.int(),
  atRisk: z.array(
    z.object({
      overDays: z.int().describe('Counts loans that are more than this many days past due'),
      principal: decimalSchema,
      loanCount: z.int(),
      sharePct: sharePctSchema,
    }),
  ),
  dueThisWeek: z.object({
    from: dateSchema,
    to: dateSchema,
    amount: decimalSchema,
    installmentCount: z.int(),
  }),
  decisions: z.object({
    windowDays: z.int(),
    count: z.int(),
    inTimeCount: z.int(),
    inTimePct: sharePctSchema,
  }),
  weeks: z.array(weeklyCashFlowSchema).describe('Oldest first, ending with this week'),
});
export type Portfolio = z.infer<typeof portfolioSchema>;
