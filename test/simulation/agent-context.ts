import type { RouteName, RouteReply, RouteRequest } from '@ponleu/contract';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { UserClient } from '../../dev/scenario/user-client';
import type { TestServer } from '../support/test-server';
import type { Auditor } from './auditor/auditor';
import type { Random } from './random';

export const EVENT_NAMES = [
  'disbursement',
  'undoneDisbursement',
  'cancellation',
  'typedPayment',
  'importedPayment',
  'unmatchedReceipt',
  'reversal',
  'waiver',
  'refund',
  'contact',
  'refusedContact',
  'lostReply',
  'missedNight',
] as const;
type EventName = (typeof EVENT_NAMES)[number];

/** Shared by one borrower and the staff agents who handle that borrower's loans. */
export interface AgentContext {
  server: TestServer;
  officer: UserClient;
  collectors: UserClient[];
  auditor: Auditor;
  eventCounts: Record<EventName, number>;
  random: Random;
}

const LOST_REPLY_PCT = 10;

/**
 * Sends a command with an Idempotency-Key. Sometimes it treats the reply as lost and repeats the
 * request, either after the first has finished or while it is still running.
 */
export async function attemptCommand<Name extends RouteName>(
  { random, eventCounts }: AgentContext,
  client: UserClient,
  name: Name,
  request: RouteRequest<Name>,
) {
  const headers = { 'idempotency-key': randomUUID() };
  const sendRequest = async () => {
    const response = await client.sendRequest(name, request, { headers });
    return { status: response.status, body: (await response.json()) as unknown };
  };
  const first = sendRequest();
  if (!random.drawChance(LOST_REPLY_PCT)) return first;

  eventCounts.lostReply += 1;
  const retry = random.drawChance(50) ? sendRequest() : first.then(sendRequest);
  const [firstReply, retryReply] = await Promise.all([first, retry]);
  assert.deepEqual(retryReply, firstReply);
  return retryReply;
}

/** attemptCommand for a command that must succeed. */
export async function sendCommand<Name extends RouteName>(
  context: AgentContext,
  client: UserClient,
  name: Name,
  request: RouteRequest<Name>,
) {
  const { status, body } = await attemptCommand(context, client, name, request);
  assert.equal(status, 200, `Command refused: route=${name}, body=${JSON.stringify(body)}`);
  return body as RouteReply<Name>;
}
