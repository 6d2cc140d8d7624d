import type { Page, Receipt } from '@ponleu/contract';
import { findHiddenAccounts, maskAccountNo } from '../payouts/hidden-accounts';
import type { UserContext } from '../platform/context';
import { mapPage } from '../platform/pagination';

/** A returning borrower repays from the account to which their next payout goes. */
export async function hideSenderAccounts(
  context: UserContext,
  receipts: Page<Receipt>,
): Promise<Page<Receipt>> {
  const accountNumbers = receipts.items.flatMap(({ senderAccountNo }) => senderAccountNo ?? []);
  const hiddenAccounts = await findHiddenAccounts(context, accountNumbers);
  return mapPage(receipts, (receipt) =>
    receipt.senderAccountNo !== null && hiddenAccounts.has(receipt.senderAccountNo)
      ? { ...receipt, senderAccountNo: maskAccountNo(receipt.senderAccountNo) }
      : receipt,
  );
}
