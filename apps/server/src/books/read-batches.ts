import { setImmediate } from 'node:timers/promises';
import type { BatchRequest } from './store';

export const BATCH_SIZE = 200;

/** Reads a whole list in key order. The database loads one batch ahead of the caller. */
export async function* readBatches<Row, Key>(
  getKey: (row: Row) => Key,
  loadRows: (batch: BatchRequest<Key>) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  // Async, because a query builder runs only once it is awaited.
  const loadBatch = async (after: Key | null): Promise<Row[]> =>
    loadRows({ after, limit: BATCH_SIZE });

  let rows = await loadBatch(null);
  while (rows.length === BATCH_SIZE) {
    const nextRows = loadBatch(getKey(rows[BATCH_SIZE - 1] as Row));
    // Lets the query leave before the caller takes the CPU. It also marks nextRows as handled, for
    // a caller that stops here.
    await Promise.race([nextRows, setImmediate()]);
    yield rows;
    rows = await nextRows;
  }
  if (rows.length > 0) yield rows;
}
