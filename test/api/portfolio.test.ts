import { expect } from 'vitest';
import { test } from '../support/api-test';
import type { TestServer } from '../support/test-server';

async function readPortfolio(server: TestServer) {
  return (await server.getOfficer()).callRoute('getPortfolio', {});
}

async function decideApplication(server: TestServer, submittedAt: string, decidedAt: string) {
  server.setTime(submittedAt);
  const { application } = await server.createApplication();
  server.setTime(decidedAt);
  const officer = await server.getOfficer();
  await officer.callRoute('approveApplication', { params: application, body: { amountUsd: 50 } });
}

test('an empty book has zero amounts and no shares', async ({ server }) => {
  expect(await readPortfolio(server)).toMatchObject({
    outstandingPrincipal: '0.00',
    loanCount: 0,
    atRisk: [{ sharePct: null }, { sharePct: null }, { sharePct: null }],
    dueThisWeek: { amount: '0.00', installmentCount: 0 },
    decisions: { count: 0, inTimePct: null },
  });
});

test('outstanding principal counts the unpaid share of disbursed loans', async ({ server }) => {
  await server.createSignedLoan();
  const settled = await server.createActiveLoan();
  await server.recordPayment(settled.loan, settled.loan.payoffAmount);
  const partlyPaid = await server.createActiveLoan({ amountUsd: 40, termMonths: 2 });
  await server.recordPayment(partlyPaid.loan, '21.00');

  expect(await readPortfolio(server)).toMatchObject({
    outstandingPrincipal: '20.00',
    loanCount: 1,
  });
});

test('a loan is at risk from the day after each threshold', async ({ server }) => {
  await server.createActiveLoan();
  server.advanceDays(30);
  const firstDaysAtRisk: Record<number, number> = {};

  for (let daysPastDue = 1; daysPastDue <= 31; daysPastDue += 1) {
    server.advanceDays(1);
    for (const { overDays, loanCount } of (await readPortfolio(server)).atRisk) {
      if (loanCount === 1) firstDaysAtRisk[overDays] ??= daysPastDue;
    }
  }

  expect(firstDaysAtRisk).toEqual({ 1: 2, 7: 8, 30: 31 });
});

test('the share at risk is of all outstanding principal', async ({ server }) => {
  await server.createActiveLoan({ amountUsd: 20 });
  server.advanceDays(33);
  await server.createActiveLoan({ amountUsd: 40 });

  expect((await readPortfolio(server)).atRisk).toEqual([
    { overDays: 1, principal: '20.00', loanCount: 1, sharePct: '33.33' },
    { overDays: 7, principal: '0.00', loanCount: 0, sharePct: '0.00' },
    { overDays: 30, principal: '0.00', loanCount: 0, sharePct: '0.00' },
  ]);
});

test('this week runs from Monday to Sunday', async ({ server }) => {
  // First installments fall due on Sunday 14, Monday 15, Sunday 21 and Monday 22 February.
  for (const date of ['2027-01-15', '2027-01-16', '2027-01-22', '2027-01-23']) {
    server.setTime(`${date}T10:00:00`);
    await server.createActiveLoan();
  }
  server.setTime('2027-02-15T00:00:00');

  expect((await readPortfolio(server)).dueThisWeek).toEqual({
    from: '2027-02-15',
    to: '2027-02-21',
    amount: '35.50',
    installmentCount: 2,
  });
});

test('what is due this week is net of payments and has unbooked late fees', async ({ server }) => {
  const { loan } = await server.createActiveLoan();
  await server.recordPayment(loan, '10.00');
  server.setTime('2027-02-14T10:00:00');

  expect((await readPortfolio(server)).dueThisWeek.amount).toBe('9.75');
});

test('a decision is in time up to its deadline', async ({ server }) => {
  await decideApplication(server, '2027-01-15T15:00:00', '2027-01-18T15:00:00');
  await decideApplication(server, '2027-01-19T09:00:00', '2027-01-20T09:00:01');

  expect((await readPortfolio(server)).decisions).toEqual({
    windowDays: 30,
    count: 2,
    inTimeCount: 1,
    inTimePct: '50.00',
  });
});

test('a holiday extends the deadline of a decision', async ({ server }) => {
  await decideApplication(server, '2027-03-05T15:00:00', '2027-03-09T14:00:00');

  expect((await readPortfolio(server)).decisions.inTimePct).toBe('100.00');
});

test('a decision counts for 30 days', async ({ server }) => {
  await server.createOffer();

  server.advanceDays(29);
  expect((await readPortfolio(server)).decisions.count).toBe(1);
  server.advanceDays(1);
  expect((await readPortfolio(server)).decisions.count).toBe(0);
});

test('money counts in the week in which it moved', async ({ server }) => {
  const { loan } = await server.createActiveLoan();
  server.setTime('2027-01-26T10:00:00');
  await server.recordPayment(loan, '5.00', '2027-01-17T23:59:59');
  await server.recordPayment(loan, '50.00', '2027-01-18T00:00:00');
  const officer = await server.getOfficer();
  await officer.callRoute('recordRefund', {
    params: loan,
    body: { amount: '3.25', bankTxnId: server.generateBankTxnId(), reason: 'Overpaid' },
  });

  expect((await readPortfolio(server)).weeks.slice(-4)).toEqual([
    { weekStart: '2027-01-04', moneyOut: '0.00', moneyIn: '0.00' },
    { weekStart: '2027-01-11', moneyOut: '50.00', moneyIn: '5.00' },
    { weekStart: '2027-01-18', moneyOut: '0.00', moneyIn: '50.00' },
    { weekStart: '2027-01-25', moneyOut: '3.25', moneyIn: '0.00' },
  ]);
});

test('a reversed payment and an undone disbursement moved no money', async ({ server }) => {
  const { loan } = await server.createActiveLoan();
  const { payment } = await server.recordPayment(loan, '5.00');
  const officer = await server.getOfficer();
  const body = { reason: 'Wrong loan' };
  await officer.callRoute('reversePayment', { params: payment, body });
  await officer.callRoute('undoDisbursement', { params: loan, body });

  const { weeks } = await readPortfolio(server);

  expect(weeks.at(-1)).toMatchObject({ moneyOut: '0.00', moneyIn: '0.00' });
});
