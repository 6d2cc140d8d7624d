import { IMPORT_BATCH_SIZE } from '@ponleu/server/statements/import-statement';
import { describe, expect, vi } from 'vitest';
import type { UserClient } from '../../dev/scenario/user-client';
import { listDifferences, readBalances } from '../support/books';
import { test } from '../support/loan-test';
import { buildCredits, commitStatement, listOutcomes, listReceipts } from '../support/statements';
import type { TestServer } from '../support/test-server';

/** Three batches, in which every tenth credit names the loan: $0.30 matched and $2.70 not. */
function buildLongStatement(paymentRef: string) {
  return buildCredits(3 * IMPORT_BATCH_SIZE, [paymentRef, ...Array(9).fill('')]);
}

/** Lets the next transaction commit, and fails the one after it once all its writes are done. */
function failSecondTransaction({ services: { database } }: TestServer) {
  const { runTransaction } = database;
  vi.spyOn(database, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockImplementationOnce((work) =>
      runTransaction(async (stores) => {
        await work(stores);
        throw new Error('Injected failure before commit');
      }),
    );
}

describe('each credit is posted once', () => {
  test('when a statement is imported again', async ({ server, officer, loan }) => {
    const credits = buildCredits(2, [loan.paymentRef, '']);
    await commitStatement(officer, credits);
    const balances = await readBalances(server);
    expect(listOutcomes(await commitStatement(officer, credits))).toEqual([
      'duplicate: already_recorded',
      'duplicate: already_unmatched',
    ]);
    expect(await readBalances(server)).toEqual(balances);
  });

  test('when statements overlap', async ({ officer, loan, reloadLoan }) => {
    const credits = buildCredits(3, [loan.paymentRef]);
    await commitStatement(officer, credits.slice(0, 2));
    await commitStatement(officer, credits.slice(1));
    expect((await reloadLoan()).paidTotal).toBe('0.03');
  });

  test('when imports run at once, in opposite orders', async ({
    server,
    officer,
    loan,
    reloadLoan,
  }) => {
    const credits = buildLongStatement(loan.paymentRef);
    const reports = await Promise.all(
      [credits, credits.toReversed(), credits].map((list) => commitStatement(officer, list)),
    );
    const postedRows = reports.flatMap(({ rows }) =>
      rows.filter(({ outcome }) => outcome !== 'duplicate'),
    );
    expect(postedRows).toHaveLength(credits.length);
    expect((await reloadLoan()).paidTotal).toBe('0.30');
    expect((await readBalances(server)).unmatchedReceipts).toBe(-270);
  });

  test('when an import fails halfway and is run again', async ({
    server,
    officer,
    loan,
    reloadLoan,
  }) => {
    const credits = buildLongStatement(loan.paymentRef);
    failSecondTransaction(server);
    await expect(commitStatement(officer, credits)).rejects.toThrow('status=500');
    expect((await reloadLoan()).paidTotal).toBe('0.10');

    const { totals } = await commitStatement(officer, credits);
    expect(totals.duplicate.count).toBe(IMPORT_BATCH_SIZE);
    expect((await reloadLoan()).paidTotal).toBe('0.30');
    expect(await listDifferences(server)).toEqual([]);
  });

  test('when an officer types it during the import', async ({ officer, loan, reloadLoan }) => {
    const body = { paymentRef: loan.paymentRef, amount: '17.75', bankTxnId: '700FT1' };
    await Promise.all([
      commitStatement(officer, [{ remark: loan.paymentRef }]),
      officer.sendRequest('recordPayment', { body }),
    ]);
    expect((await reloadLoan()).paidTotal).toBe('17.75');
  });

  test('when equal credits have no bank ID', async ({ officer }) => {
    const credit = { bankTxnId: '', remark: 'for my loan' };
    await commitStatement(officer, [credit, credit]);
    await commitStatement(officer, [{ ...credit, remark: 'FOR  MY LOAN' }, credit, credit]);
    expect(await listReceipts(officer)).toHaveLength(3);
  });
});

describe('after an officer typed a payment', () => {
  test.for([
    ['duplicate: already_recorded', {}],
    ['duplicate: amount_differs', { amount: '71.75' }],
    ['duplicate: amount_differs', { currency: 'KHR' }],
    ['duplicate: date_differs', { time: 'Jan 12, 2027 09:00 AM' }],
    ['unmatched: possibly_typed', { bankTxnId: '700FT2' }],
    ['matched', { bankTxnId: '700FT2', amount: '17.76' }],
    ['matched', { bankTxnId: '700FT2', time: 'Jan 12, 2027 09:00 AM' }],
  ] as const)(
    'a credit is "%s" with the difference %j',
    async ([expected, difference], { server, officer, loan }) => {
      await officer.callRoute('recordPayment', {
        body: { paymentRef: loan.paymentRef, amount: '17.75', bankTxnId: ' 700ft1 ' },
      });
      server.advanceDays(1);
      const report = await commitStatement(officer, [{ remark: loan.paymentRef, ...difference }]);
      expect(listOutcomes(report)).toEqual([expected]);
    },
  );

  test('another amount is pointed out with the recorded one', async ({ server, officer, loan }) => {
    const { payment } = await server.recordPayment(loan, '1.77');
    const { rows } = await commitStatement(officer, [{ bankTxnId: payment.bankTxnId }]);
    expect(rows[0].explanation).toContain('$1.77');
  });

  test('another loan is pointed out', async ({ server, officer, loan }) => {
    const { payment } = await server.recordPayment((await server.createActiveLoan()).loan, '17.75');
    const report = await commitStatement(officer, [
      { bankTxnId: payment.bankTxnId, remark: loan.paymentRef },
    ]);
    expect(listOutcomes(report)).toEqual(['duplicate: loan_differs']);
  });

  test('its reversal lets an equal credit match', async ({ server, officer, loan }) => {
    const { payment } = await server.recordPayment(loan, '17.75');
    await officer.callRoute('reversePayment', {
      params: { id: payment.id },
      body: { reason: 'Wrong ID' },
    });
    expect(listOutcomes(await commitStatement(officer, [{ remark: loan.paymentRef }]))).toEqual([
      'matched',
    ]);
  });
});

test('a credit that was assigned without a bank ID is not posted again with one', async ({
  officer,
  loan: { paymentRef },
}) => {
  await commitStatement(officer, [{ bankTxnId: '', remark: paymentRef }]);
  const [{ bankTxnId, amount }] = await listReceipts(officer);
  await officer.callRoute('recordPayment', { body: { paymentRef, amount, bankTxnId } });
  expect(listOutcomes(await commitStatement(officer, [{ remark: paymentRef }]))).toEqual([
    'unmatched: possibly_typed',
  ]);
});

test("a credit with a disbursement's bank ID is pointed out", async ({ officer, loan }) => {
  const report = await commitStatement(officer, [
    { bankTxnId: loan.bankTxnId, remark: loan.paymentRef },
  ]);
  expect(listOutcomes(report)).toEqual(['duplicate: outgoing_id']);
});

describe('a statement that ends with its only bank ID', () => {
  async function commitRow(officer: UserClient, paymentRef: string, bankTxnId: string) {
    const rawBody = `Date,Amount,Reference,Transaction ID\n2027-01-11,17.75,${paymentRef},${bankTxnId}`;
    return listOutcomes(
      await officer.callRoute('importStatement', { query: { commit: 'true' } }, { rawBody }),
    );
  }

  test.for([
    ['before the whole file', '700FT12', '700FT1234'],
    ['after the whole file', '700FT1234', '700FT12'],
    ['and saved with a final line break', '700FT12\r\n', '700FT1234'],
  ])(
    'is posted once when it is truncated %s',
    async ([, firstId, secondId], { officer, loan, reloadLoan }) => {
      await commitRow(officer, loan.paymentRef, firstId);
      expect(await commitRow(officer, loan.paymentRef, secondId)).toEqual([
        'unmatched: possibly_truncated',
      ]);
      expect((await reloadLoan()).paidTotal).toBe('17.75');
    },
  );

  test('does not hold back an equal credit with another ID', async ({ officer, loan }) => {
    await commitRow(officer, loan.paymentRef, '700FT1234');
    expect(await commitRow(officer, loan.paymentRef, '700FT1235')).toEqual(['matched']);
  });
});
