import type { BatchRequest } from './store';

export const BATCH_SIZE = 200;

/** Reads a whole list in key order. A batch is loaded only when the caller asks for it. */
export async function* readBatches<Row, Key>(
  getKey: (row: Row) => Key,
  loadRows: (batch: BatchRequest<Key>) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let after: Key | null = null;
  for (;;) {
    const rows: Row[] = await loadRows({ after, limit: BATCH_SIZE });
    const lastRow = rows.at(-1);
    if (lastRow === undefined) return;
    yield rows;
    if (rows.length < BATCH_SIZE) return;
    after = getKey(lastRow);
  }
}
