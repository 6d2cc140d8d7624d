import { ZERO_AMOUNTS } from '@ponleu/rules';
import { describe, expect } from 'vitest';
import { test } from '../support/api-test';
import { listDifferences, readBalances } from '../support/books';

describe('the journal', () => {
  test('lists a disbursement with its debits first', async ({ server }) => {
    const { loan } = await server.createActiveLoan();
    const officer = await server.getOfficer();

    const { items } = await officer.callRoute('listJournal', {});

    expect(items).toMatchObject([
      {
        kind: 'disbursement',
        loanId: loan.id,
        paymentRef: loan.paymentRef,
        bankTxnId: loan.bankTxnId,
        lines: [
          { account: 'loansReceivable', debit: '51.75', credit: '0.00' },
          { account: 'bank', debit: '0.00', credit: '50.00' },
          { account: 'interestIncome', debit: '0.00', credit: '0.75' },
          { account: 'serviceFeeIncome', debit: '0.00', credit: '1.00' },
        ],
      },
    ]);
  });

  test('pages newest first through entries of the same instant', async ({ server }) => {
    const { loan } = await server.createActiveLoan();
    await server.recordPayment(loan, '1.00');
    await server.recordPayment(loan, '2.00');
    const officer = await server.getOfficer();

    const first = await officer.callRoute('listJournal', { query: { limit: 2 } });
    const second = await officer.callRoute('listJournal', {
      query: { limit: 2, cursor: first.nextCursor },
    });

    expect(first.items.map(({ lines }) => lines[0].debit)).toEqual(['2.00', '1.00']);
    expect(second).toMatchObject({ items: [{ kind: 'disbursement' }], nextCursor: null });
  });

  test('omits the entries after a date', async ({ server }) => {
    const { loan } = await server.createActiveLoan();
    server.setTime('2027-01-12T00:00:00');
    await server.recordPayment(loan, '1.00');
    const officer = await server.getOfficer();

    const { items } = await officer.callRoute('listJournal', { query: { date: '2027-01-11' } });

    expect(items.map(({ kind }) => kind)).toEqual(['disbursement']);
  });

  test('books what a missed nightly job would have, once', async ({ server }) => {
    await server.createActiveLoan();
    server.advanceDays(35);
    const officer = await server.getOfficer();

    await officer.callRoute('listJournal', {});
    const { items } = await officer.callRoute('listJournal', {});

    expect(items.map(({ kind }) => kind)).toEqual(['accrual', 'disbursement']);
  });
});

describe('the trial balance', () => {
  test('is zero for an empty book', async ({ server }) => {
    expect(await readBalances(server)).toEqual(ZERO_AMOUNTS);
  });

  test('has equal totals', async ({ server }) => {
    const { loan } = await server.createActiveLoan();
    await server.recordPayment(loan, '60.00');
    const officer = await server.getOfficer();

    expect(await officer.callRoute('getTrialBalance', {})).toMatchObject({
      date: '2027-01-11',
      totalDebit: '10.00',
      totalCredit: '10.00',
    });
  });

  test('includes interest and late fees although the nightly job never ran', async ({ server }) => {
    await server.createActiveLoan();
    server.advanceDays(35);

    expect(await readBalances(server)).toEqual({
      ...ZERO_AMOUNTS,
      bank: -5000,
      loansReceivable: 5550,
      interestIncome: -150,
      serviceFeeIncome: -100,
      lateFeeIncome: -300,
    });
  });

  test('ends a date at midnight in Cambodia', async ({ server }) => {
    const { loan } = await server.createActiveLoan();
    server.setTime('2027-01-11T23:59:59.999');
    await server.recordPayment(loan, '1.00');
    server.setTime('2027-01-12T00:00:00');
    await server.recordPayment(loan, '2.00');

    expect((await readBalances(server, '2027-01-10')).bank).toBe(0);
    expect((await readBalances(server, '2027-01-11')).bank).toBe(-4900);
    expect((await readBalances(server, '2027-01-12')).bank).toBe(-4700);
  });

  test('of a past date is unchanged by a back-dated payment', async ({ server }) => {
    const { loan } = await server.createActiveLoan();
    server.setTime('2027-02-15T10:00:00');
    const expected = await readBalances(server);

    server.advanceDays(1);
    await server.recordPayment(loan, '17.75', '2027-02-10');

    expect(await readBalances(server, '2027-02-15')).toEqual(expected);
    expect((await readBalances(server)).lateFeeIncome).toBe(0);
  });

  test('refuses an impossible date', async ({ server }) => {
    const officer = await server.getOfficer();

    const refusal = await officer.getRefusal('getTrialBalance', { query: { date: '2027-02-30' } });

    expect(refusal).toMatchObject({ status: 400, fields: { date: expect.any(String) } });
  });
});

describe('refunds owed', () => {
  test('lists only overpaid loans, with what is left to send', async ({ server }) => {
    const { loan } = await server.createActiveLoan({ profile: { fullName: 'SAMPLE DARA' } });
    const { loan: exactLoan } = await server.createActiveLoan();
    await server.recordPayment(loan, '60.00');
    await server.recordPayment(exactLoan, exactLoan.payoffAmount);
    const officer = await server.getOfficer();
    await officer.callRoute('recordRefund', {
      params: { id: loan.id },
      body: { amount: '3.00', bankTxnId: server.generateBankTxnId(), reason: 'First part' },
    });

    const { items } = await officer.callRoute('listOwedRefunds', {});

    expect(items).toEqual([
      {
        loanId: loan.id,
        paymentRef: loan.paymentRef,
        borrowerName: 'SAMPLE DARA',
        refundDue: '5.25',
        settledOn: '2027-01-11',
      },
    ]);
  });

  test('keeps a refund after its borrower deletes the account', async ({ server }) => {
    const { borrower, loan } = await server.createActiveLoan();
    await server.recordPayment(loan, '60.00');
    await borrower.callRoute('deleteAccount', {});
    const officer = await server.getOfficer();

    const { items } = await officer.callRoute('listOwedRefunds', {});

    expect(items).toMatchObject([{ loanId: loan.id, refundDue: '8.25' }]);
  });
});

test('verify finds no difference in loans at each stage', async ({ server }) => {
  const officer = await server.getOfficer();
  const body = { reason: 'Recorded by mistake' };
  await server.createSignedLoan();
  const cancelled = await server.createSignedLoan();
  await officer.callRoute('cancelLoan', { params: cancelled.loan, body });
  const undone = await server.createActiveLoan();
  await officer.callRoute('undoDisbursement', { params: undone.loan, body });
  const overpaid = await server.createActiveLoan();
  await server.recordPayment(overpaid.loan, '70.00');
  const reopened = await server.createActiveLoan();
  const { payment } = await server.recordPayment(reopened.loan, '51.75');
  server.advanceDays(40);
  await officer.callRoute('reversePayment', { params: payment, body });

  expect(await listDifferences(server)).toEqual([]);
});
