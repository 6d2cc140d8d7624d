import DataLoader from 'dataloader';

/** Small enough that, under load, the database works on one batch while Node works on another. */
const DEFAULT_MAX_BATCH_SIZE = 8;

/** Bounds the wait behind a batch that is blocked, for example on a lock. */
const MAX_WAIT_MS = 5;

/**
 * Collects simultaneous calls into one call of `runBatch`, which returns a result or an Error for
 * each input, in order. Calls accumulate only while another batch is running. Nothing is cached.
 */
export function batchCalls<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<(Result | Error)[]>,
  maxBatchSize = DEFAULT_MAX_BATCH_SIZE,
): (input: Input) => Promise<Result> {
  let runningCount = 0;
  let waiting: { dispatch: () => void; timer: NodeJS.Timeout } | null = null;

  function dispatchWaitingBatch(): void {
    if (!waiting) return;
    clearTimeout(waiting.timer);
    setImmediate(waiting.dispatch);
    waiting = null;
  }

  // DataLoader starts a new batch only once the previous one is full or dispatched.
  function scheduleBatch(dispatch: () => void): void {
    dispatchWaitingBatch();
    if (runningCount === 0) setImmediate(dispatch);
    else waiting = { dispatch, timer: setTimeout(dispatchWaitingBatch, MAX_WAIT_MS) };
  }

  async function runCountedBatch(inputs: readonly Input[]): Promise<(Result | Error)[]> {
    runningCount += 1;
    try {
      return await runBatch(inputs);
    } finally {
      runningCount -= 1;
      dispatchWaitingBatch();
    }
  }

  const loader = new DataLoader(runCountedBatch, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: scheduleBatch,
  });
  return (input) => loader.load(input);
}
