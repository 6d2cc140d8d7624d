import { runInTransaction, type Context } from '../platform/context';
import { changeLoans } from './ledger';

const BATCH_SIZE = 500;
const CONCURRENT_BATCH_COUNT = 3;

async function refreshLoans(context: Context, loanIds: string[]): Promise<void> {
  await runInTransaction(context, (transaction) =>
    changeLoans(transaction, { loanIds }, (ledger) => {
      for (const loanId of loanIds) ledger.applyChange(loanId, {});
    }),
  );
}

/**
 * Stores and books what time alone has changed, and queues today's reminders. It is idempotent and
 * may run in several processes at once. Returns the number of loans that it read.
 */
export async function refreshDueLoans(context: Context): Promise<number> {
  let loanCount = 0;
  for (;;) {
    const loanIds = await context.stores.loans.findDueLoanIds(
      context.today,
      BATCH_SIZE * CONCURRENT_BATCH_COUNT,
    );
    if (loanIds.length === 0) return loanCount;
    loanCount += loanIds.length;
    const batches = [];
    while (loanIds.length > 0) batches.push(refreshLoans(context, loanIds.splice(0, BATCH_SIZE)));
    await Promise.all(batches);
  }
}
