import type { BorrowerOverview, RouteInput } from '@ponleu/contract';
import { loadBorrowerStanding } from '../loans/borrower-standing';
import { presentLoan } from '../loans/present-loan';
import { loadSnapshots } from '../loans/snapshot';
import type { Context } from '../platform/context';
import { requireFound } from '../platform/refusal';
import { presentStaffApplications } from '../review/staff-applications';
import { presentTicket } from '../support/present-ticket';

export async function getBorrowerOverview(
  context: Context,
  { params: { id } }: RouteInput<'getBorrowerOverview'>,
): Promise<BorrowerOverview> {
  const { stores } = context;
  const [borrowers, { creditLimitUsd, loans }, applications, tickets] = await Promise.all([
    stores.search.findBorrowers([id]),
    loadBorrowerStanding(context, id),
    stores.applications.findBorrowerApplications(id),
    stores.support.findBorrowerTickets(id),
  ]);
  return {
    ...requireFound(borrowers.get(id)),
    creditLimitUsd,
    applications: await presentStaffApplications(context, applications),
    loans: (await loadSnapshots(context, loans.toReversed())).map(presentLoan),
    tickets: tickets.map(presentTicket),
  };
}
