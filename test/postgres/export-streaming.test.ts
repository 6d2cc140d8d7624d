import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { expect } from 'vitest';
import { runQuery } from '../../dev/postgres-server';
import { test } from '../support/loan-test';
import type { TestServer } from '../support/test-server';

/** More than the test server's pool has connections. */
const DOWNLOAD_COUNT = 6;

/** About 40 MB as CSV, which is more than socket buffers hold. */
function insertLargeJournal(server: TestServer) {
  return runQuery(
    server.databaseUrl,
    `insert into journal_entries
      select gen_random_uuid(), '2027-01-01', 'receipt', null, repeat('x', 10000), 0, 0, 0, 0, 0, 0, 0
      from generate_series(1, 4000)`,
  );
}

async function startDownload(server: TestServer) {
  return (await server.getOfficer()).sendRequest('downloadExport', { params: { name: 'journal' } });
}

test('stalled downloads leave connections for a payment', async ({ server, loan }) => {
  await insertLargeJournal(server);
  const downloads = await Promise.all(
    Array.from({ length: DOWNLOAD_COUNT }, () => startDownload(server)),
  );

  const { payment } = await server.recordPayment(loan, '5.00');

  expect(payment.amount).toBe('5.00');
  expect(downloads.every(({ ok }) => ok)).toBe(true);
});

test('a client that disconnects ends the export', async ({ server }) => {
  await insertLargeJournal(server);
  let exportStream: Readable;
  server.app.server.on('request', (_request, response) => {
    response.on('pipe', (source) => (exportStream = source));
  });
  const download = await startDownload(server);

  await Promise.all([once(exportStream, 'close'), download.body.cancel()]);

  expect(exportStream.readableEnded).toBe(false);
});
