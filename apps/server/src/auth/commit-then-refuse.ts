import { runInTransaction, type Context } from '../platform/context';
import { Refusal } from '../platform/refusal';

/**
 * Runs a transaction in which `work` may return a Refusal instead of throwing it. Its writes, such
 * as a count of wrong codes, are committed before the Refusal is thrown.
 */
export async function commitThenRefuse<Parent extends Context, Result>(
  context: Parent,
  work: (context: Parent) => Promise<Result | Refusal>,
): Promise<Result> {
  const outcome = await runInTransaction(context, work);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
