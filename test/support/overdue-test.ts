import type { ContactChannel } from '@ponleu/contract';
import { test as loanTest } from './loan-test';
import { flushOutbox } from './messages';

/** Adds a collector, and sets the clock to 10:00 on the loan's first overdue day. The outbox is empty. */
export const test = loanTest.extend({
  collector: async ({ server }, provide) =>
    provide(await server.createStaff('collector', 'Sample Collector')),
  activeLoan: async ({ server }, provide) => {
    const activeLoan = await server.createActiveLoan();
    await flushOutbox(server);
    server.setTime('2027-02-14T10:00:00');
    await provide(activeLoan);
  },
});

export function buildContactRequest(
  { id }: { id: string },
  channel: ContactChannel = 'call',
  note?: string,
) {
  return { params: { id }, body: { channel, note } };
}
