import { z } from 'zod';
import { createTextField } from '../common/fields';
import type { RouteTable } from '../common/route';
import { createPageSchema, idParams, idSchema, pageQuery } from '../common/schemas';
import { loanSchema } from '../loans/schemas';
import { staffApplicationSchema } from '../review/schemas';
import { ticketSchema } from '../support/routes';

export const searchTextField = createTextField(120);

export const borrowerSummarySchema = z.object({
  id: idSchema,
  fullName: z.string().nullable().describe('Null until the borrower has given one'),
  phone: z.string(),
  isDeleted: z.boolean(),
});
export type BorrowerSummary = z.infer<typeof borrowerSummarySchema>;

const searchResultSchema = borrowerSummarySchema.extend({
  matchedBy: z.enum(['name', 'phone', 'payment_ref', 'bank_txn_id', 'id_number', 'aba_account']),
  loanId: idSchema.nullable().describe('The loan of the matched reference or bank transaction'),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

const borrowerOverviewSchema = borrowerSummarySchema.extend({
  creditLimitUsd: z.int(),
  applications: z.array(staffApplicationSchema),
  loans: z.array(loanSchema),
  tickets: z.array(ticketSchema),
});
export type BorrowerOverview = z.infer<typeof borrowerOverviewSchema>;

export const searchRoutes = {
  searchBorrowers: {
    method: 'GET',
    path: '/borrowers',
    summary:
      'Find borrowers by phone, name, reference, bank transaction ID, ID number or ABA account',
    access: ['officer'],
    query: pageQuery.extend({ text: searchTextField }),
    reply: createPageSchema(searchResultSchema),
  },
  getBorrowerOverview: {
    method: 'GET',
    path: '/borrowers/:id',
    summary: "Read a borrower's applications, loans and tickets, each newest first",
    access: ['officer'],
    params: idParams,
    reply: borrowerOverviewSchema,
  },
} as const satisfies RouteTable;
