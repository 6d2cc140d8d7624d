import type { Page, Payout, RouteInput } from '@ponleu/contract';
import { formatDecimal } from '@ponleu/rules';
import { getLoanPageKey } from '../loans/store';
import type { UserContext } from '../platform/context';
import { loadPage, mapPage } from '../platform/pagination';
import { presentClaim } from './present-claim';

export async function listPayouts(
  { stores, actor }: UserContext,
  { query }: RouteInput<'listPayouts'>,
): Promise<Page<Payout>> {
  const loans = await loadPage(
    query,
    (page) => stores.payouts.listAwaitingLoans(page),
    getLoanPageKey,
  );
  const ownClaims = loans.items.filter(({ claimedBy }) => claimedBy === actor.id);
  const [officers, ownAccounts] = await Promise.all([
    stores.users.findUsers(loans.items.flatMap(({ claimedBy }) => claimedBy ?? [])),
    stores.payouts.findAccounts(ownClaims.map(({ applicationId }) => applicationId)),
  ]);
  return mapPage(loans, (loan) => ({
    loanId: loan.id,
    borrowerName: loan.borrowerName,
    principal: formatDecimal(loan.principalCents),
    paymentRef: loan.paymentRef,
    signedAt: loan.signedAt.toISOString(),
    claim: presentClaim(loan, officers),
    account: ownAccounts.get(loan.applicationId) ?? null,
  }));
}
