import { MAX_STATEMENT_BYTES } from '@ponleu/contract';
import { generatePaymentRef } from '@ponleu/rules';
import { describe, expect } from 'vitest';
import { readBalances } from '../support/books';
import { test } from '../support/loan-test';
import { listInbox } from '../support/messages';
import {
  buildCredits,
  buildStatement,
  commitStatement,
  listOutcomes,
  previewStatement,
} from '../support/statements';

const UNUSED_REF = generatePaymentRef(() => 7);

test('a preview reports each credit and the totals', async ({ officer, loan }) => {
  const { paymentRef } = loan;
  const report = await previewStatement(officer, [
    { remark: `សងកម្ចី${paymentRef.toLowerCase()}` },
    { bankTxnId: '700FT2', amount: '9.00', remark: 'thanks' },
  ]);
  expect(report).toMatchObject({
    isCommitted: false,
    totals: {
      matched: { count: 1, amount: '17.75' },
      unmatched: { count: 1, amount: '9.00' },
      duplicate: { count: 0, amount: '0.00' },
    },
    rows: [
      {
        line: 2,
        receivedOn: '2027-01-11',
        amount: '17.75',
        bankTxnId: '700FT1',
        paymentRef,
        outcome: 'matched',
        reason: null,
      },
      { line: 3, amount: '9.00', paymentRef: null, outcome: 'unmatched', reason: 'no_reference' },
    ],
  });
});

test('a preview stores nothing', async ({ server, officer, loan }) => {
  const balances = await readBalances(server);
  await previewStatement(officer, buildCredits(2, [loan.paymentRef, '']));
  expect(await readBalances(server)).toEqual(balances);
});

test('a commit has the outcomes of its preview, also across batches', async ({ officer, loan }) => {
  const credits = buildCredits(300, [loan.paymentRef, '', '', '', '', '']);
  const withRepeats = [...credits, credits[0], { ...credits[1], amount: '2.00' }];
  const preview = await previewStatement(officer, withRepeats);
  expect(listOutcomes(preview).slice(-2)).toEqual([
    'duplicate: repeated_in_file',
    'duplicate: amount_differs',
  ]);
  expect(await commitStatement(officer, withRepeats)).toEqual({ ...preview, isCommitted: true });
});

test('a credit from the last minute of grace leaves no late fee when imported later', async ({
  server,
  officer,
  loan,
  reloadLoan,
}) => {
  server.setTime('2027-02-16T10:00:00');
  expect(await reloadLoan()).toMatchObject({ status: 'overdue', lateFeesTotal: '4.00' });
  await commitStatement(officer, [{ remark: loan.paymentRef, time: 'Feb 13, 2027 11:59 PM' }]);
  expect(await reloadLoan()).toMatchObject({
    status: 'active',
    lateFeesTotal: '0.00',
    payments: [{ amount: '17.75', receivedAt: '2027-02-13T16:59:00.000Z', recordedBy: officer.id }],
  });
});

test('the borrower is told of an imported payment', async ({ officer, borrower, loan }) => {
  await commitStatement(officer, [{ remark: loan.paymentRef }]);
  expect((await listInbox(borrower))[0]).toMatchObject({ kind: 'payment_received' });
});

test('a well-formed reference that no loan has does not block the real one', async ({
  officer,
  loan,
}) => {
  const report = await commitStatement(officer, [{ remark: `${UNUSED_REF} ${loan.paymentRef}` }]);
  expect(listOutcomes(report)).toEqual(['matched']);
});

describe('a credit stays unmatched', () => {
  test.for([
    ['not_usd', { currency: 'KHR', amount: '72000.00' }],
    ['impossible_date', { time: 'Jan 11, 2027 10:01 AM' }],
    ['impossible_date', { time: 'Feb 30, 2027 09:00 AM' }],
    ['before_disbursement', { time: 'Jan 10, 2027 11:59 PM' }],
    ['no_bank_id', { bankTxnId: '' }],
    ['unknown_reference', { remark: UNUSED_REF }],
    ['amount_too_large', { amount: '50000000.00' }],
  ] as const)('as %s for %j', async ([reason, credit], { officer, loan, reloadLoan }) => {
    const report = await commitStatement(officer, [{ remark: loan.paymentRef, ...credit }]);
    expect(listOutcomes(report)).toEqual([`unmatched: ${reason}`]);
    expect((await reloadLoan()).payments).toEqual([]);
  });

  test('when it names two loans', async ({ server, officer, loan }) => {
    const other = await server.createActiveLoan();
    const report = await commitStatement(officer, [
      { remark: `${loan.paymentRef} ${other.loan.paymentRef}` },
    ]);
    expect(listOutcomes(report)).toEqual(['unmatched: several_references']);
  });

  test('when its loan was not paid out', async ({ server, officer }) => {
    const { loan } = await server.createSignedLoan();
    const report = await commitStatement(officer, [{ remark: loan.paymentRef }]);
    expect(listOutcomes(report)).toEqual(['unmatched: loan_not_disbursed']);
  });

  test("when the reference is in the sender's name and not in the remark", async ({
    officer,
    loan,
  }) => {
    const report = await commitStatement(officer, [{ sender: `SAMPLE ${loan.paymentRef}` }]);
    expect(listOutcomes(report)).toEqual(['unmatched: no_reference']);
  });
});

describe('the request', () => {
  test('is read as bytes under any content type', async ({ officer }) => {
    const rawBody = Buffer.from(`\ufeff${buildStatement([{}], '\t')}`, 'utf16le');
    const contentTypes = [
      'application/json',
      'text/plain; charset=utf-8',
      'text/csv',
      'application/x-www-form-urlencoded',
      'multipart/form-data',
      'application/octet-stream',
      'csv',
    ];
    for (const headers of [{}, ...contentTypes.map((type) => ({ 'content-type': type }))]) {
      const { rows } = await officer.callRoute('importStatement', {}, { rawBody, headers });
      expect(rows).toMatchObject([{ amount: '17.75' }]);
    }
  });

  test('posts nothing if any row is unreadable', async ({ officer, loan, reloadLoan }) => {
    const rawBody = buildStatement([...buildCredits(300, [loan.paymentRef]), { amount: 'n/a' }]);
    const refusal = await officer.getRefusal(
      'importStatement',
      { query: { commit: 'true' } },
      { rawBody },
    );
    expect(refusal).toMatchObject({
      status: 422,
      message: expect.stringContaining('Line 302: the amount “n/a”'),
    });
    expect((await reloadLoan()).payments).toEqual([]);
  });

  test('gets its explanations in Khmer', async ({ officer }) => {
    officer.language = 'km';
    const { rows } = await previewStatement(officer, [{}, {}]);
    expect(rows[1].explanation).toContain('បន្ទាត់ទី 2');
  });

  test('is refused without a body', async ({ officer }) => {
    expect(await officer.getRefusal('importStatement', {})).toMatchObject({
      status: 400,
      code: 'statement_empty',
    });
  });

  test('is refused above the size limit', async ({ server, officer }) => {
    const response = await server.app.inject({
      method: 'POST',
      url: '/statements',
      headers: { authorization: `Bearer ${officer.accessToken}` },
      payload: Buffer.alloc(MAX_STATEMENT_BYTES + 1),
    });
    expect([response.statusCode, response.json().code]).toEqual([413, 'statement_too_large']);
  });

  test('is refused for borrowers and collectors', async ({ server }) => {
    for (const user of [await server.createBorrower(), await server.createStaff('collector')]) {
      const refusal = await user.getRefusal(
        'importStatement',
        {},
        { rawBody: buildStatement([{}]) },
      );
      expect(refusal.status).toBe(403);
    }
  });
});
