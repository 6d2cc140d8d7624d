import { getApplicationStatus } from '@ponleu/rules';
import { runInTransaction, type Context } from '../platform/context';

/** Stores the status of the offers that have expired, and returns their count. */
export function expireOffers(context: Context): Promise<number> {
  return runInTransaction(context, async ({ stores, now }) => {
    const approved = await stores.applications.findApprovedApplications();
    const expired = approved.filter((offer) => getApplicationStatus(offer, now) === 'expired');
    await stores.applications.markOffersExpired(expired.map(({ id }) => id));
    return expired.length;
  });
}
