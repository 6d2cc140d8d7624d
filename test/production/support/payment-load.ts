import type { Loan } from '@ponleu/contract';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import type { ApiClient } from '../../../dev/scenario/api-client';

const REQUEST_INTERVAL_MS = 40;

/**
 * Records one payment after another on each loan, alternating between `clients` as a load balancer
 * would. A network error or a 503 is retried with the same Idempotency-Key.
 */
export function startPaymentLoad(clients: readonly ApiClient[], loans: readonly Loan[]) {
  const results = {
    acknowledgedIds: [] as string[],
    unexpectedReplies: [] as string[],
    retryCount: 0,
  };
  let state: 'running' | 'draining' | 'aborted' = 'running';
  let requestCount = 0;
  onTestFinished(() => void (state = 'aborted'));

  async function sendPayment(paymentRef: string, bankTxnId: string) {
    requestCount += 1;
    const response = await clients[requestCount % clients.length]!.sendRequest(
      'recordPayment',
      { body: { paymentRef, bankTxnId, amount: '0.01' } },
      { headers: { 'idempotency-key': bankTxnId } },
    );
    return { status: response.status, body: await response.text() };
  }

  async function recordPayment({ paymentRef }: Loan) {
    const bankTxnId = randomUUID();
    while (state !== 'aborted') {
      await sleep(REQUEST_INTERVAL_MS);
      const reply = await sendPayment(paymentRef, bankTxnId).catch(() => null);
      if (reply === null || reply.status === 503) {
        results.retryCount += 1;
        continue;
      }
      if (reply.status === 200) results.acknowledgedIds.push(bankTxnId);
      else results.unexpectedReplies.push(reply.body);
      return;
    }
  }

  const loops = loans.map(async (loan) => {
    while (state === 'running') await recordPayment(loan);
  });
  return {
    async waitForPayments(count: number) {
      const expectedCount = results.acknowledgedIds.length + count;
      await expect.poll(() => results.acknowledgedIds.length).toBeGreaterThanOrEqual(expectedCount);
    },
    async stopLoad() {
      state = 'draining';
      await Promise.all(loops);
      return results;
    },
  };
}
