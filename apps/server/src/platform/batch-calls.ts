import DataLoader from 'dataloader';

/** Small enough that, under load, several batches are in progress on different connections. */
const MAX_BATCH_SIZE = 16;

/**
 * Collects the calls of one event-loop iteration into one call of `runBatch`, which returns a result
 * or an Error for each input, in order. Nothing is cached, and no call waits for a timer.
 */
export function batchCalls<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<(Result | Error)[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (input) => loader.load(input);
}
