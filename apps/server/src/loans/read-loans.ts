import type { ListedPayment, Loan, Page, RouteInput, StaffLoan } from '@ponleu/contract';
import type { UserContext } from '../platform/context';
import { loadPage, mapPage } from '../platform/pagination';
import { Refusal, requireFound } from '../platform/refusal';
import { requirePaymentRef } from './payment-ref';
import { presentListedPayment } from './present-entry';
import { presentLoan, presentStaffLoans } from './present-loan';
import { findSnapshot, loadSnapshots, type LoanSnapshot } from './snapshot';
import { getLoanPageKey, getPaymentPageKey } from './store';

async function presentStaffLoan(context: UserContext, snapshot: LoanSnapshot): Promise<StaffLoan> {
  return requireFound((await presentStaffLoans(context, [snapshot]))[0]);
}

export async function listLoans(
  context: UserContext,
  { query }: RouteInput<'listLoans'>,
): Promise<Page<Loan>> {
  const { stores, actor } = context;
  const { items, nextCursor } = await loadPage(
    query,
    (page) => stores.loans.listBorrowerLoans(actor.id, page),
    getLoanPageKey,
  );
  return { items: (await loadSnapshots(context, items)).map(presentLoan), nextCursor };
}

export async function getLoan(
  context: UserContext,
  { params }: RouteInput<'getLoan'>,
): Promise<Loan | StaffLoan> {
  const snapshot = requireFound(await findSnapshot(context, { loanIds: [params.id] }));
  if (context.actor.role !== 'borrower') return presentStaffLoan(context, snapshot);
  if (snapshot.loan.userId !== context.actor.id) throw new Refusal('not_found');
  return presentLoan(snapshot);
}

export async function getLoanByPaymentRef(
  context: UserContext,
  { params }: RouteInput<'getLoanByPaymentRef'>,
): Promise<StaffLoan> {
  const snapshot = await findSnapshot(context, {
    paymentRefs: [requirePaymentRef(params.paymentRef)],
  });
  if (!snapshot) throw new Refusal('payment_ref_unknown', { field: 'paymentRef' });
  return presentStaffLoan(context, snapshot);
}

export async function listPayments(
  { stores }: UserContext,
  { query }: RouteInput<'listPayments'>,
): Promise<Page<ListedPayment>> {
  return mapPage(
    await loadPage(query, (page) => stores.loans.listPayments(page), getPaymentPageKey),
    presentListedPayment,
  );
}
