import { DAY_MS } from '@ponleu/rules';
import { expireOffers } from '../../applications/expire-offers';
import { refreshDueLoans } from '../../loans/refresh-due-loans';
import { createContext, runInTransaction } from '../context';
import type { Services } from '../services';

const IDEMPOTENCY_KEY_LIFETIME_MS = 30 * DAY_MS;

/** Idempotent, and safe in several workers at once. One run catches up on any missed nights. */
export async function runNightlyJob(services: Services): Promise<void> {
  const context = createContext(services);
  const loanCount = await refreshDueLoans(context);
  const expiredOfferCount = await expireOffers(context);
  await runInTransaction(context, async ({ stores, now, today }) => {
    await stores.idempotency.deleteKeysBefore(
      new Date(now.getTime() - IDEMPOTENCY_KEY_LIFETIME_MS),
    );
    await stores.auth.deleteExpiredRows(now);
    await stores.operations.saveNightlyRun({ date: today, finishedAt: services.clock.getNow() });
  });
  services.logger.info(
    { date: context.today, loanCount, expiredOfferCount },
    'Nightly job finished',
  );
}
