import fc from 'fast-check';
import { once } from 'node:events';
import { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import Papa from 'papaparse';
import { expect, test, vi } from 'vitest';
import { createCsvStream, formatIdentifier } from '../src/books/exports/csv';
import { BATCH_SIZE, readBatches } from '../src/books/read-batches';

async function roundTripCell(value: string) {
  async function* generateBatches() {
    yield [value];
  }
  const stream = createCsvStream({ Id: () => 'x', Text: (cell) => cell }, generateBatches());
  return Papa.parse<string[]>(await text(stream), { delimiter: ',', newline: '\r\n' }).data[1][1];
}

test('any text comes back whole, and never as a formula', async () => {
  const unit = fc.constantFrom(...'=+-@\t\r\n",; a1កា');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (value) => {
      const cell = await roundTripCell(value);
      expect(cell).not.toMatch(/^[=+\-@\t\r]/);
      expect(cell.replace(/^'/, '')).toBe(value);
    }),
  );
});

test.each([
  ['00481516', "'00481516"],
  ['4815E162', "'4815E162"],
  ['4815162342108994815', "'4815162342108994815"],
  ['4815K162', '4815K162'],
])('formatIdentifier(%s) is %s', (identifier, expected) => {
  expect(formatIdentifier(identifier)).toBe(expected);
});

test('a reader that stalls stops the loading of batches', async () => {
  // A batch must exceed the streams' high-water mark, which is 64 KiB from Node 22.
  const loadRows = vi.fn(async () => Array<string>(BATCH_SIZE).fill('x'.repeat(1000)));
  const stalledReader = new Writable({ write: () => undefined });
  const stream = createCsvStream({ Text: (row) => row }, readBatches(String, loadRows));

  stream.pipe(stalledReader);
  await once(stream, 'pause');
  for (let turn = 0; turn < 10; turn += 1) await setImmediate();

  // One batch is in the reader's buffer, one is in the stream's, and one is loaded ahead.
  expect(loadRows).toHaveBeenCalledTimes(3);
});

test.each([0, 1, BATCH_SIZE - 1, BATCH_SIZE, BATCH_SIZE + 1, 2 * BATCH_SIZE])(
  'readBatches returns each of %i rows once',
  async (rowCount) => {
    const expected = Array.from({ length: rowCount }, (_, index) => index);
    const batches = readBatches(Number, async ({ after, limit }) =>
      expected.filter((row) => after === null || row > after).slice(0, limit),
    );
    const rows = [];

    for await (const batch of batches) rows.push(...batch);

    expect(rows).toEqual(expected);
  },
);
