import type { OverdueLoan, Page, RouteInput, StaffLoan } from '@ponleu/contract';
import { findContactBlock, getStartOfDay, MAX_CONTACTS_PER_DAY } from '@ponleu/rules';
import { presentStaffLoans } from '../loans/present-loan';
import { loadSnapshots } from '../loans/snapshot';
import { presentNotice } from '../notices/present-notice';
import type { UserContext } from '../platform/context';
import { loadPage } from '../platform/pagination';
import { presentContact } from './present-contact';
import { getOverduePageKey } from './store';

async function addContactDetails(
  { stores, now, today }: UserContext,
  loans: StaffLoan[],
): Promise<OverdueLoan[]> {
  const loanIds = loans.map(({ id }) => id);
  const borrowerIds = loans.map(({ borrower }) => borrower.id);
  const [borrowers, contactsToday, lastContacts, notices] = await Promise.all([
    stores.users.findUsers(borrowerIds),
    stores.collections.findContactsSince(borrowerIds, getStartOfDay(today)),
    stores.collections.findLastContacts(loanIds),
    stores.notices.findOpenNotices(loanIds),
  ]);
  return loans.map((loan) => {
    const contactCount = contactsToday.filter(
      ({ borrowerId }) => borrowerId === loan.borrower.id,
    ).length;
    const block = findContactBlock(now, contactCount);
    const lastContact = lastContacts.find(({ loanId }) => loanId === loan.id);
    const notice = notices.find(({ loanId }) => loanId === loan.id);
    return {
      ...loan,
      amountToClear: loan.nextPaymentAmount,
      contactsLeftToday: Math.max(0, MAX_CONTACTS_PER_DAY - contactCount),
      contactBlock: block && { reason: block.reason, allowedAt: block.allowedAt.toISOString() },
      isBorrowerDeleted: borrowers.some(
        ({ id, deletedAt }) => id === loan.borrower.id && deletedAt !== null,
      ),
      lastContact: lastContact ? presentContact(lastContact) : null,
      paymentNotice: notice ? presentNotice(notice) : null,
    };
  });
}

export async function listOverdueLoans(
  context: UserContext,
  { query }: RouteInput<'listOverdueLoans'>,
): Promise<Page<OverdueLoan>> {
  const { items, nextCursor } = await loadPage(
    query,
    (page) => context.stores.collections.listOverdueLoans(context.today, page),
    getOverduePageKey,
  );
  // A payment can commit between the query for the loans and the one for their entries.
  const snapshots = (await loadSnapshots(context, items)).filter(
    ({ state }) => state.status === 'overdue',
  );
  const loans = await presentStaffLoans(context, snapshots);
  return { items: await addContactDetails(context, loans), nextCursor };
}
