import { z } from 'zod';
import {
  bankTxnIdField,
  createTextField,
  dateOrTimestampField,
  positiveAmountField,
  reasonField,
} from '../common/fields';
import { ROLES, type RouteTable } from '../common/route';
import { createPageSchema, flagParam, idParams, pageQuery } from '../common/schemas';
import {
  borrowerContactSchema,
  listedPaymentSchema,
  loanSchema,
  paymentSchema,
  staffLoanSchema,
} from './schemas';

export * from './schemas';

/** Checks the length only. A wrong check character is a refusal of its own. */
const paymentRefField = createTextField(40);

/** With `preview=true`, a route replies as it would otherwise and stores nothing. */
const previewQuery = z.object({ preview: flagParam });

const reasonBody = z.object({ reason: reasonField });
const paymentReply = z.object({ payment: paymentSchema, loan: loanSchema });

const correction = {
  method: 'POST',
  access: ['officer'],
  params: idParams,
  query: previewQuery,
  reply: loanSchema,
} as const;

export const loanRoutes = {
  listLoans: {
    method: 'GET',
    path: '/loans',
    summary: "List the borrower's loans, newest first",
    access: ['borrower'],
    query: pageQuery,
    reply: createPageSchema(loanSchema),
  },
  getLoan: {
    method: 'GET',
    path: '/loans/:id',
    summary: 'Read a loan. Staff also get its borrower',
    access: ROLES,
    params: idParams,
    reply: loanSchema.extend({ borrower: borrowerContactSchema.optional() }),
  },
  getLoanByPaymentRef: {
    method: 'GET',
    path: '/payment-refs/:paymentRef',
    summary: 'Find the loan that has a payment reference',
    access: ['officer'],
    params: z.object({ paymentRef: paymentRefField }),
    reply: staffLoanSchema,
  },
  recordDisbursement: {
    method: 'POST',
    path: '/loans/:id/disbursement',
    summary: 'Record that the principal was sent',
    access: ['officer'],
    params: idParams,
    body: z.object({ bankTxnId: bankTxnIdField, sentAt: dateOrTimestampField.optional() }),
    reply: loanSchema,
  },
  listPayments: {
    method: 'GET',
    path: '/payments',
    summary: 'List payments, most recently recorded first',
    access: ['officer'],
    query: pageQuery,
    reply: createPageSchema(listedPaymentSchema),
  },
  recordPayment: {
    method: 'POST',
    path: '/payments',
    summary: 'Record a repayment, or assign the unmatched receipt that has this bank ID',
    access: ['officer'],
    query: previewQuery,
    body: z.object({
      paymentRef: paymentRefField,
      amount: positiveAmountField,
      bankTxnId: bankTxnIdField,
      receivedAt: dateOrTimestampField.optional(),
    }),
    reply: paymentReply,
  },
  reversePayment: {
    ...correction,
    path: '/payments/:id/reversal',
    summary: 'Reverse a payment',
    body: reasonBody,
    reply: paymentReply,
  },
  reverseAdjustment: {
    ...correction,
    path: '/adjustments/:id/reversal',
    summary: 'Reverse a waiver or a refund',
    body: reasonBody,
  },
  waiveLateFees: {
    ...correction,
    path: '/loans/:id/waivers',
    summary: 'Forgive late fees',
    body: reasonBody.extend({ amount: positiveAmountField }),
  },
  recordRefund: {
    ...correction,
    path: '/loans/:id/refunds',
    summary: 'Record that an overpayment was sent back',
    body: reasonBody.extend({ amount: positiveAmountField, bankTxnId: bankTxnIdField }),
  },
  undoDisbursement: {
    ...correction,
    path: '/loans/:id/disbursement/reversal',
    summary: 'Undo a disbursement that was recorded by mistake',
    body: reasonBody,
  },
  cancelLoan: {
    ...correction,
    path: '/loans/:id/cancellation',
    summary: 'Cancel a signed loan that cannot be paid out',
    body: reasonBody,
  },
} as const satisfies RouteTable;
