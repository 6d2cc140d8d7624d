import { describe, expect } from 'vitest';
import { listDifferences, readBalances } from '../support/books';
import { test } from '../support/loan-test';
import { buildCredits, commitStatement, listOutcomes, listReceipts } from '../support/statements';

const DISMISSAL = { body: { bankTxnId: '700FT1', reason: 'Bank interest' } };

function buildAssignment(paymentRef: string) {
  return { body: { paymentRef, amount: '17.75', bankTxnId: '700FT1' } };
}

test('a receipt has what the statement said', async ({ officer }) => {
  await commitStatement(officer, [{ remark: 'សងប្រាក់' }]);
  expect(await listReceipts(officer)).toMatchObject([
    {
      bankTxnId: '700FT1',
      amount: '17.75',
      receivedAt: '2027-01-11T02:30:00.000Z',
      senderName: 'SAMPLE DARA',
      senderAccountNo: '000246810',
      remark: 'សងប្រាក់',
      reason: 'no_reference',
      suggestions: [],
    },
  ]);
});

test('receipts are paged, newest first', async ({ officer }) => {
  await commitStatement(officer, buildCredits(3, ['']));
  const first = await officer.callRoute('listReceipts', { query: { limit: 2 } });
  const second = await officer.callRoute('listReceipts', { query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ bankTxnId }) => bankTxnId)).toEqual([
    '701FT2',
    '701FT1',
    '701FT0',
  ]);
});

test('only dollar receipts are booked', async ({ server, officer }) => {
  await commitStatement(officer, [{}, { bankTxnId: '700FT2', currency: 'KHR', amount: '72000' }]);
  expect(await readBalances(server)).toMatchObject({ bank: 1775, unmatchedReceipts: -1775 });
});

describe('suggestions', () => {
  const profile = { abaAccountNo: '000246810' };

  test("name the unsettled loan of the sender's account", async ({ server, officer }) => {
    const { borrower, loan: settled } = await server.createActiveLoan({ profile });
    await server.recordPayment(settled, settled.payoffAmount);
    const { loan } = await server.createActiveLoan({ borrower });
    await commitStatement(officer, [{}]);
    const [{ suggestions }] = await listReceipts(officer);
    expect(suggestions).toMatchObject([
      { loanId: loan.id, evidence: ['sender_account'], nextPaymentAmount: '17.75' },
    ]);
  });

  test('use the account that the application froze', async ({ server, officer }) => {
    const { borrower, loan } = await server.createActiveLoan({ profile });
    await borrower.callRoute('saveProfile', { body: server.buildProfile() });
    await commitStatement(officer, [{}]);
    expect((await listReceipts(officer))[0].suggestions).toMatchObject([{ loanId: loan.id }]);
  });

  test('name the loan of a nearly right reference', async ({ officer, loan }) => {
    await commitStatement(officer, [{ remark: `loan ${loan.paymentRef.slice(0, -1)}U` }]);
    const [{ suggestions }] = await listReceipts(officer);
    expect(suggestions).toMatchObject([
      { paymentRef: loan.paymentRef, evidence: ['similar_reference'] },
    ]);
  });

  test('rank the loan with more evidence first', async ({ server, officer, loan }) => {
    const { loan: senderLoan } = await server.createActiveLoan({ profile });
    await commitStatement(officer, [{ remark: `${loan.paymentRef} ${senderLoan.paymentRef}` }]);
    expect((await listReceipts(officer))[0].suggestions).toMatchObject([
      { loanId: senderLoan.id, evidence: ['reference', 'sender_account'] },
      { loanId: loan.id, evidence: ['reference'] },
    ]);
  });
});

describe('assigning a receipt', () => {
  test("posts it on the bank's date", async ({ server, officer, loan }) => {
    await commitStatement(officer, [{}]);
    server.advanceDays(40);
    const reply = await officer.callRoute('recordPayment', buildAssignment(loan.paymentRef));
    expect(reply).toMatchObject({
      payment: { receivedOn: '2027-01-11' },
      loan: { lateFeesTotal: '0.00' },
    });
    expect(await listReceipts(officer)).toEqual([]);
  });

  test('leaves the bank account as it was', async ({ server, officer, loan }) => {
    await commitStatement(officer, [{}]);
    const { bank } = await readBalances(server);
    await officer.callRoute('recordPayment', buildAssignment(loan.paymentRef));
    expect(await readBalances(server)).toMatchObject({ bank, unmatchedReceipts: 0 });
  });

  test('while it is being dismissed keeps the books right', async ({ server, officer, loan }) => {
    await commitStatement(officer, [{}]);
    await Promise.all([
      officer.sendRequest('dismissReceipt', DISMISSAL),
      officer.callRoute('recordPayment', buildAssignment(loan.paymentRef)),
    ]);
    expect(await readBalances(server)).toMatchObject({ bank: -5000 + 1775, unmatchedReceipts: 0 });
    expect(await listDifferences(server)).toEqual([]);
  });
});

test('a reversed import is a receipt, and the next import does not post it', async ({
  officer,
  loan,
  reloadLoan,
}) => {
  const credits = [{ remark: loan.paymentRef }];
  await commitStatement(officer, credits);
  const [{ id }] = (await reloadLoan()).payments;
  await officer.callRoute('reversePayment', { params: { id }, body: { reason: 'Wrong loan' } });
  expect(await listReceipts(officer)).toMatchObject([{ reason: 'reversed' }]);
  expect(listOutcomes(await commitStatement(officer, credits))).toEqual([
    'duplicate: already_unmatched',
  ]);
});

describe('a dismissed receipt', () => {
  test.beforeEach(async ({ officer }) => {
    await commitStatement(officer, [{}]);
    await officer.callRoute('dismissReceipt', DISMISSAL);
  });

  test('moves to the dismissed list with its reason', async ({ officer }) => {
    expect(await listReceipts(officer)).toEqual([]);
    expect(await listReceipts(officer, 'dismissed')).toMatchObject([
      { dismissalReason: 'Bank interest' },
    ]);
  });

  test('leaves the books', async ({ server }) => {
    expect(await readBalances(server)).toMatchObject({ bank: 0, unmatchedReceipts: 0 });
  });

  test('is not imported again', async ({ officer }) => {
    expect(listOutcomes(await commitStatement(officer, [{}]))).toEqual([
      'duplicate: already_dismissed',
    ]);
  });

  test('cannot be dismissed twice', async ({ officer }) => {
    expect(await officer.getRefusal('dismissReceipt', DISMISSAL)).toMatchObject({
      status: 409,
      code: 'receipt_already_resolved',
    });
  });

  test('can still be assigned', async ({ server, officer, loan }) => {
    await officer.callRoute('recordPayment', buildAssignment(loan.paymentRef));
    expect(await readBalances(server)).toMatchObject({ bank: -5000 + 1775, unmatchedReceipts: 0 });
  });
});

test('a bank ID that is not a receipt cannot be dismissed', async ({
  officer,
  loan: { bankTxnId },
}) => {
  const refusal = await officer.getRefusal('dismissReceipt', {
    body: { ...DISMISSAL.body, bankTxnId },
  });
  expect(refusal.status).toBe(404);
});
