import type { Review } from '@ponleu/contract';
import { isUndecided } from '@ponleu/rules';
import type { ApplicationRecord } from '../applications/tables';
import type { LoanRecord } from '../loans/tables';

const VISIBLE_DIGIT_COUNT = 3;

function maskAccountNo(accountNo: string): string {
  return accountNo.slice(-VISIBLE_DIGIT_COUNT).padStart(accountNo.length, '*');
}

/**
 * True while the borrower has a payout that `officerId` has not claimed. It covers their earlier
 * applications, which usually hold the same account, but not one that still needs a decision.
 */
export function shouldHideAccount(
  application: ApplicationRecord,
  borrowerLoans: readonly LoanRecord[],
  officerId: string,
): boolean {
  if (isUndecided(application.status)) return false;
  return borrowerLoans.some(
    ({ disbursedAt, cancelledAt, claimedBy }) =>
      disbursedAt === null && cancelledAt === null && claimedBy !== officerId,
  );
}

/** Masks each account number, and omits the bank statement photos, which print it. */
export function hideAccount(review: Review): Review {
  const { details, photos, previous } = review;
  return {
    ...review,
    isAccountHidden: true,
    details: { ...details, abaAccountNo: maskAccountNo(details.abaAccountNo) },
    photos: photos.filter(({ kind }) => kind !== 'statement'),
    previous: previous && {
      ...previous,
      changes: previous.changes.map((change) =>
        change.field === 'abaAccountNo'
          ? { ...change, before: maskAccountNo(change.before), after: maskAccountNo(change.after) }
          : change,
      ),
    },
  };
}
