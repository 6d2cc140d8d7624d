import { z } from 'zod';
import { dateField } from '../common/fields';
import type { RouteTable } from '../common/route';
import { createPageSchema, pageQuery } from '../common/schemas';
import {
  journalEntrySchema,
  owedRefundSchema,
  portfolioSchema,
  trialBalanceSchema,
} from './schemas';

export * from './schemas';

export const EXPORT_NAMES = ['loans', 'payments', 'journal'] as const;
export type ExportName = (typeof EXPORT_NAMES)[number];

const exportQuery = z
  .object({ from: dateField.optional(), to: dateField.optional() })
  .refine(({ from, to }) => from === undefined || to === undefined || from <= to, {
    path: ['to'],
    error: 'invalid_date',
  });
/** Inclusive Cambodian dates. `from` defaults to the first record, and `to` to today. */
export type ExportPeriod = z.output<typeof exportQuery>;

export function getExportFileName(name: ExportName, period: ExportPeriod, today: string): string {
  const { from, to = today } = period;
  return `ponleu-${name}${from === undefined ? '' : `-${from}`}-to-${to}.csv`;
}

const report = { method: 'GET', access: ['officer'] } as const;

export const bookRoutes = {
  listJournal: {
    ...report,
    path: '/journal',
    summary: 'List the journal entries up to the end of a date (default today), newest first',
    query: pageQuery.extend({ date: dateField.optional() }),
    reply: createPageSchema(journalEntrySchema),
  },
  getTrialBalance: {
    ...report,
    path: '/trial-balance',
    summary: 'Read the balance of each account at the end of a date (default today)',
    query: z.object({ date: dateField.optional() }),
    reply: trialBalanceSchema,
  },
  listOwedRefunds: {
    ...report,
    path: '/refunds-owed',
    summary: 'List the loans that were overpaid and not yet refunded, oldest loan first',
    query: pageQuery,
    reply: createPageSchema(owedRefundSchema),
  },
  getPortfolio: {
    ...report,
    path: '/portfolio',
    summary: 'Read outstanding principal, risk, decision times and weekly cash flow',
    reply: portfolioSchema,
  },
  downloadExport: {
    ...report,
    path: '/exports/:name',
    summary: 'Download loans, payments or the journal as CSV',
    params: z.object({ name: z.enum(EXPORT_NAMES) }),
    query: exportQuery,
    produces: 'text/csv',
  },
} as const satisfies RouteTable;
