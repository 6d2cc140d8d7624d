import { z } from 'zod';
import { positiveAmountField } from '../common/fields';
import type { RouteTable } from '../common/route';
import {
  createPageSchema,
  decimalSchema,
  idParams,
  idSchema,
  pageQuery,
  timestampSchema,
} from '../common/schemas';
import { loanLabelSchema } from '../loans/schemas';

/** A borrower's "I have paid". It changes no balance, and the loan's next payment closes it. */
export const noticeSchema = z
  .object({ id: idSchema, loanId: idSchema, amount: decimalSchema, createdAt: timestampSchema })
  .meta({ id: 'PaymentNotice' });
export type PaymentNotice = z.infer<typeof noticeSchema>;

const listedNoticeSchema = noticeSchema.extend(loanLabelSchema.shape);
export type ListedNotice = z.infer<typeof listedNoticeSchema>;

export const noticeRoutes = {
  createNotice: {
    method: 'POST',
    path: '/loans/:id/notices',
    summary: 'Tell staff that a transfer was made. Replaces an open notice',
    access: ['borrower'],
    params: idParams,
    body: z.object({ amount: positiveAmountField }),
    reply: noticeSchema,
  },
  listNotices: {
    method: 'GET',
    path: '/notices',
    summary: 'List open notices, oldest first',
    access: ['officer'],
    query: pageQuery,
    reply: createPageSchema(listedNoticeSchema),
  },
  dismissNotice: {
    method: 'POST',
    path: '/notices/:id/dismissal',
    summary: 'Close a notice for which there is no payment to record',
    access: ['officer'],
    params: idParams,
  },
} as const satisfies RouteTable;
