import type { OwedRefund, Page, RouteInput } from '@ponleu/contract';
import { formatDecimal } from '@ponleu/rules';
import { getLoanPageKey } from '../loans/store';
import type { Context } from '../platform/context';
import { loadPage, mapPage } from '../platform/pagination';

export async function listOwedRefunds(
  { stores }: Context,
  { query }: RouteInput<'listOwedRefunds'>,
): Promise<Page<OwedRefund>> {
  const loans = await loadPage(
    query,
    (page) => stores.books.listOverpaidLoans(page),
    getLoanPageKey,
  );
  return mapPage(loans, (loan) => ({
    loanId: loan.id,
    paymentRef: loan.paymentRef,
    borrowerName: loan.borrowerName,
    refundDue: formatDecimal(loan.refundDueCents),
    settledOn: loan.settledOn,
  }));
}
