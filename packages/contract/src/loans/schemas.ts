import { INSTALLMENT_STATUSES, LOAN_STATUSES, TERM_MONTHS } from '@ponleu/rules';
import { z } from 'zod';
import { dateSchema, decimalSchema, idSchema, timestampSchema } from '../common/schemas';

/** The price of a loan, common to an offer and the signed loan. */
export const costSchema = z.object({
  principal: decimalSchema,
  interestTotal: decimalSchema,
  serviceFee: decimalSchema,
  totalCost: decimalSchema,
  totalRepayable: decimalSchema,
  aprPct: decimalSchema,
  termMonths: z.literal(TERM_MONTHS),
  termDays: z.int(),
  lateFeeRules: z.object({
    graceDays: z.int(),
    firstFee: decimalSchema,
    dailyFee: decimalSchema,
    cap: decimalSchema,
  }),
});
export type Cost = z.infer<typeof costSchema>;

export const installmentSchema = z
  .object({
    id: idSchema,
    loanId: idSchema,
    seq: z.int(),
    dueDay: z.int(),
    dueDate: dateSchema.nullable(),
    amountDue: decimalSchema,
    amountPaid: decimalSchema,
    lateFee: decimalSchema,
    amountUnpaid: decimalSchema,
    status: z.enum(INSTALLMENT_STATUSES),
  })
  .meta({ id: 'Installment' });
export type Installment = z.infer<typeof installmentSchema>;

const entrySchema = z.object({
  id: idSchema,
  loanId: idSchema,
  amount: decimalSchema,
  bankTxnId: z.string().nullable(),
  recordedAt: timestampSchema,
  recordedBy: idSchema.nullable().describe('Null for an import from the command line'),
  reversedAt: timestampSchema.nullable(),
});

export const paymentSchema = entrySchema
  .extend({
    receivedAt: timestampSchema,
    receivedOn: dateSchema,
    allocation: z
      .object({
        lateFees: decimalSchema,
        installments: z.array(z.object({ seq: z.int(), amount: decimalSchema })),
        overpaid: decimalSchema,
      })
      .nullable()
      .describe('What the payment paid. Null once it is reversed'),
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof paymentSchema>;

export const adjustmentSchema = entrySchema
  .extend({
    kind: z.enum(['waiver', 'refund']),
    effectiveOn: dateSchema,
    appliedAmount: decimalSchema.describe('Below amount when a replay removed the waived fees'),
  })
  .meta({ id: 'Adjustment' });
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const borrowerContactSchema = z.object({
  id: idSchema,
  fullName: z.string(),
  phone: z.string(),
});
export type BorrowerContact = z.infer<typeof borrowerContactSchema>;

export const loanSchema = costSchema
  .extend({
    id: idSchema,
    applicationId: idSchema,
    status: z.enum(LOAN_STATUSES),
    today: dateSchema.describe('The Cambodian date that the figures are for'),
    signedName: z.string(),
    signedAt: timestampSchema,
    disbursedAt: timestampSchema.nullable(),
    cancelledAt: timestampSchema.nullable(),
    settledOn: dateSchema.nullable(),
    bankTxnId: z.string().nullable(),
    paymentRef: z.string(),
    balance: decimalSchema,
    payoffAmount: decimalSchema,
    payoffValidUntil: dateSchema.nullable().describe('Null when the payoff can no longer rise'),
    payoffSaving: decimalSchema,
    nextPaymentAmount: decimalSchema,
    nextDueDate: dateSchema.nullable(),
    daysPastDue: z.int(),
    wasEverLate: z.boolean(),
    lateFeesTotal: decimalSchema,
    lateFeesUnpaid: decimalSchema,
    lateFeeCharges: z.array(z.object({ date: dateSchema, seq: z.int(), amount: decimalSchema })),
    nextLateFee: z.object({ date: dateSchema, amount: decimalSchema }).nullable(),
    waivableAmount: decimalSchema,
    paidTotal: decimalSchema,
    refundDue: decimalSchema,
    installments: z.array(installmentSchema),
    payments: z.array(paymentSchema),
    adjustments: z.array(adjustmentSchema),
  })
  .meta({ id: 'Loan' });
export type Loan = z.infer<typeof loanSchema>;

export const staffLoanSchema = loanSchema.extend({ borrower: borrowerContactSchema });
export type StaffLoan = z.infer<typeof staffLoanSchema>;

/** Identifies a loan in a list of other records. */
export const loanLabelSchema = z.object({ borrowerName: z.string(), paymentRef: z.string() });

export const listedPaymentSchema = paymentSchema
  .omit({ allocation: true })
  .extend(loanLabelSchema.shape);
export type ListedPayment = z.infer<typeof listedPaymentSchema>;
