import type { FastifyRequest } from 'fastify';
import { batchCalls } from '../batch-calls';
import {
  createContext,
  runInTransaction,
  type Actor,
  type Context,
  type UserContext,
} from '../context';
import { isDatabaseUnavailable } from '../database/errors';
import {
  createIdempotencyRecord,
  readIdempotentRequest,
  replayOnFailure,
  type IdempotentRequest,
} from '../idempotency/idempotent-request';
import { Refusal } from '../refusal';
import type { Services } from '../services';

/** Larger than a batch of reads, because its calls share a dozen statements and a commit. */
const MAX_BATCH_SIZE = 16;

export interface BatchCall<Input> {
  actor: Actor;
  input: Input;
}

type QueuedCall<Input> = BatchCall<Input> & { idempotent: IdempotentRequest | null };

/**
 * Like Router.addCommand, but requests that arrive together share one transaction. `handleBatch`
 * returns a reply or a Refusal for each call, and must write nothing for a refused one.
 */
export function createBatchCommand<Input, Reply>(
  services: Services,
  handleBatch: (
    context: Context,
    calls: readonly BatchCall<Input>[],
  ) => Promise<(Reply | Refusal)[]>,
): (context: UserContext, input: Input, request: FastifyRequest) => Promise<Reply> {
  function commitBatch(calls: readonly QueuedCall<Input>[]): Promise<(Reply | Refusal)[]> {
    return runInTransaction(createContext(services), async (context) => {
      const results = await handleBatch(context, calls);
      const keys = calls.flatMap(({ idempotent }, index) =>
        idempotent && !(results[index] instanceof Refusal)
          ? createIdempotencyRecord(idempotent, results[index], context.now)
          : [],
      );
      await context.stores.idempotency.insertKeys(keys);
      return results;
    });
  }

  async function runBatch(calls: readonly QueuedCall<Input>[]): Promise<(Reply | Error)[]> {
    try {
      return await commitBatch(calls);
    } catch (error) {
      if (calls.length === 1 || isDatabaseUnavailable(error))
        return calls.map(() => error as Error);
      // One call, such as a repeat of an Idempotency-Key, must not fail the others.
      return (await Promise.all(calls.map((call) => runBatch([call])))).flatMap(
        (results) => results,
      );
    }
  }

  const queueCall = batchCalls(runBatch, MAX_BATCH_SIZE);
  return (context, input, request) => {
    const idempotent = readIdempotentRequest(context, request);
    return replayOnFailure(context, idempotent, () =>
      queueCall({ actor: context.actor, input, idempotent }),
    );
  };
}
