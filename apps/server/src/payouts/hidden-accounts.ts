import type { Identity } from '../borrowers/tables';
import type { UserContext } from '../platform/context';

const VISIBLE_DIGIT_COUNT = 3;

export function maskAccountNo(accountNo: string): string {
  return accountNo.slice(-VISIBLE_DIGIT_COUNT).padStart(accountNo.length, '*');
}

/**
 * Those of `accountNumbers` that await a payout which the calling officer has not claimed. No reply
 * may show them, or two officers could both send the money.
 */
export async function findHiddenAccounts(
  { stores, actor }: UserContext,
  accountNumbers: readonly string[],
): Promise<Set<string>> {
  if (actor.role === 'borrower') return new Set();
  const payouts = await stores.payouts.findAwaitingPayouts(accountNumbers);
  return new Set(
    payouts.filter(({ claimedBy }) => claimedBy !== actor.id).map((payout) => payout.abaAccountNo),
  );
}

export async function hasHiddenAccount(
  context: UserContext,
  identities: readonly Pick<Identity, 'abaAccountNo'>[],
): Promise<boolean> {
  const accountNumbers = identities.map(({ abaAccountNo }) => abaAccountNo);
  return (await findHiddenAccounts(context, accountNumbers)).size > 0;
}
