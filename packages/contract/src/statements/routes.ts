import { z } from 'zod';
import { bankTxnIdField, reasonField } from '../common/fields';
import type { RouteTable } from '../common/route';
import { createPageSchema, flagParam, pageQuery } from '../common/schemas';
import { RECEIPT_STATUSES, receiptSchema, statementReportSchema } from './schemas';

export * from './schemas';

export const statementRoutes = {
  importStatement: {
    method: 'POST',
    path: '/statements',
    summary: 'Preview a bank statement (CSV, tab-separated or xlsx), or post it with commit=true',
    access: ['officer'],
    query: z.object({ commit: flagParam }),
    consumes: '*/*',
    reply: statementReportSchema,
  },
  listReceipts: {
    method: 'GET',
    path: '/receipts',
    summary: 'List the imported credits that belong to no loan, newest first',
    access: ['officer'],
    query: pageQuery.extend({ status: z.enum(RECEIPT_STATUSES).default('unmatched') }),
    reply: createPageSchema(receiptSchema),
  },
  dismissReceipt: {
    method: 'POST',
    path: '/receipts/dismissals',
    summary: 'Mark an unmatched receipt as not a repayment',
    access: ['officer'],
    body: z.object({ bankTxnId: bankTxnIdField, reason: reasonField }),
  },
} as const satisfies RouteTable;
