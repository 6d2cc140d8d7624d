import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { createManualClock } from '../../dev/stand-ins/clock';
import { runAdmin } from '../support/admin-command';
import { test as loanTest } from '../support/loan-test';
import { buildStatement } from '../support/statements';
import { startTestServer, type TestServer } from '../support/test-server';

const TIME = 'Mar 04, 2024 09:30 AM';

/** The command uses the system clock, so the loan and its credits must be in the past. */
const test = loanTest.extend({
  server: async ({}, provide) => {
    const clock = createManualClock(new Date('2024-03-04T10:00:00+07:00'));
    const server = await startTestServer({ services: { clock } });
    await provide(server);
    await server.close();
  },
});

/** Null `content` passes the path of a file that does not exist. */
function runImport(server: TestServer, content: string | null, ...flags: string[]) {
  const directory = mkdtempSync(join(tmpdir(), 'ponleu-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'របាយការណ៍ (1).csv');
  if (content !== null) writeFileSync(path, content);
  return runAdmin(server, 'import-statement', path, ...flags);
}

test('without --commit, the command prints a preview and posts nothing', async ({
  server,
  loan,
  reloadLoan,
}) => {
  const credits = [
    { time: TIME, remark: loan.paymentRef },
    { time: TIME, bankTxnId: '700FT2' },
  ];
  const { stdout } = runImport(server, buildStatement(credits));
  expect(stdout).toContain('Matched: 1 ($17.75)');
  expect(stdout).toContain('Line 3: 2024-03-04  17.75 USD  700FT2  The remark has no valid');
  expect((await reloadLoan()).payments).toEqual([]);
});

test('with --commit, the command posts and shows progress', async ({
  server,
  loan,
  reloadLoan,
}) => {
  const result = runImport(
    server,
    buildStatement([{ time: TIME, remark: loan.paymentRef }]),
    '--commit',
  );
  expect(result).toMatchObject({
    status: 0,
    stderr: expect.stringContaining('Imported 1 of 1 credits (100%)'),
  });
  expect((await reloadLoan()).payments).toMatchObject([
    { receivedOn: '2024-03-04', recordedBy: null },
  ]);
});

test('the command says that its totals exclude other currencies', ({ server }) => {
  const credit = { time: TIME, amount: '72000', currency: 'KHR' };
  const { stdout } = runImport(server, buildStatement([credit]));
  expect(stdout).toContain('Not in US dollars, so not in these amounts: 1');
});

test.for([
  [/^Cannot read the statement: ENOENT.*\n$/, null],
  [/^Line 2: the amount “n\/a” cannot be read.*\n$/, buildStatement([{ amount: 'n/a' }])],
] as const)('the command fails with the one line %s', ([message, content], { server }) => {
  expect(runImport(server, content)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(message),
  });
});
