import type { Review } from '@ponleu/contract';
import { maskAccountNo } from '../payouts/hidden-accounts';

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
