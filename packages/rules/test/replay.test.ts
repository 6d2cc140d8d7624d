import { describe, expect, test } from 'vitest';
import {
  calculateCreditLimit,
  createTerms,
  CURRENT_PRICING,
  findReminder,
  isSettledOnTime,
  replayLoan,
} from '../src';
import { createEntry, createPayment, createReversal, getDate, replayToDay } from './loan-fixtures';

const terms = createTerms(100, 3);
const listStatuses = (state) => state.installments.map(({ status }) => status);

describe('payoff', () => {
  test.each([
    [0, 10350, 30],
    [30, 10350, 30],
    [31, 10500, 33],
    [34, 10700, 34],
    [61, 11650, null],
  ])('on day %i it is %i cents and holds until day %s', (day, payoffCents, lastDay) => {
    expect(replayToDay(terms, [], day)).toMatchObject({
      payoffCents,
      payoffValidUntil: lastDay && getDate(lastDay),
    });
  });

  test('the next payment never exceeds it', () => {
    expect(replayToDay(terms, [createPayment(7100, 10)], 10)).toMatchObject({
      balanceCents: 3550,
      payoffCents: 3250,
      nextPaymentCents: 3250,
    });
  });

  test('what is paid beyond it is a refund due', () => {
    const state = replayToDay(terms, [createPayment(10650, 5)], 5);
    expect(state).toMatchObject({ status: 'paid_off', refundDueCents: 300, balanceCents: 0 });
    expect(listStatuses(state)).toEqual(['paid', 'paid', 'paid']);
  });

  test.each([
    [34, 'paid_off'],
    [35, 'closed'],
  ])('a loan settled on day 5 is, on day %i, %s', (day, status) => {
    expect(replayToDay(terms, [createPayment(10350, 5)], day)).toMatchObject({
      status,
      payoffCents: 0,
    });
  });
});

describe('late fees', () => {
  test.each([
    [29, 'upcoming', 0],
    [30, 'due', 0],
    [31, 'grace', 0],
    [33, 'grace', 0],
    [34, 'late', 200],
    [36, 'late', 400],
  ])('on day %i the first installment is %s with %i cents of fees', (day, status, lateFeeCents) => {
    expect(replayToDay(terms, [], day).installments[0]).toMatchObject({ status, lateFeeCents });
  });

  test('a payment goes to fees first, so the installment stays late', () => {
    const state = replayToDay(terms, [createPayment(3550, 34)], 35);
    expect(state).toMatchObject({
      status: 'overdue',
      lateFeesCents: 300,
      unpaidLateFeesCents: 100,
      nextPaymentCents: 300,
    });
  });

  test('a payment on the last day of grace leaves no fee and no mark', () => {
    const state = replayToDay(terms, [createPayment(3550, 33)], 36);
    expect(state).toMatchObject({ status: 'active', lateFeesCents: 0, wasEverLate: false });
  });

  test('an installment is late even when the cap leaves nothing to charge', () => {
    expect(replayToDay(createTerms(20, 2), [], 71).installments).toMatchObject([
      { status: 'late', lateFeeCents: 400 },
      { status: 'late', lateFeeCents: 0 },
    ]);
  });

  test('the last charge is trimmed to fit the cap', () => {
    const { lateFeeCharges } = replayToDay(createTerms(23, 2), [], 50);
    expect(lateFeeCharges.map(({ amountCents }) => amountCents)).toEqual([200, 100, 100, 60]);
  });

  test('fees that were paid count toward the cap', () => {
    const state = replayToDay(terms, [createPayment(3550 + 900, 41)], 70);
    expect(state.installments.map(({ lateFeeCents }) => lateFeeCents)).toEqual([900, 100, 0]);
  });

  test('a loan keeps the fee rules of its own terms', () => {
    const pricing = { ...CURRENT_PRICING, graceDays: 5, firstLateFeeCents: 50 };
    expect(replayToDay(createTerms(100, 3, pricing), [], 36).lateFeesCents).toBe(50);
  });
});

describe('corrections', () => {
  const waiver = createEntry('waiver', 400, 36);

  test('a waiver applies like a payment', () => {
    expect(replayToDay(terms, [waiver], 36)).toMatchObject({
      lateFeesCents: 400,
      nextPaymentCents: 3550,
    });
  });

  test('a waiver of fees that were paid reduces the next installment', () => {
    const state = replayToDay(terms, [createPayment(3750, 34), createEntry('waiver', 200, 36)], 36);
    expect(state.nextPaymentCents).toBe(3350);
  });

  test('a waiver shrinks when a back-dated payment removes its fees', () => {
    expect(replayToDay(terms, [waiver, createPayment(3550, 30)], 36)).toMatchObject({
      waivedCents: 0,
      balanceCents: 7100,
    });
  });

  test('a waiver does not undo lateness', () => {
    const state = replayToDay(terms, [waiver, createPayment(10500, 36)], 36);
    expect([state.status, isSettledOnTime(state)]).toEqual(['paid_off', false]);
  });

  test('a reversal reopens a closed loan', () => {
    const payment = createPayment(10350, 5);
    expect(replayToDay(terms, [payment, createReversal(payment, 36)], 36)).toMatchObject({
      status: 'overdue',
      lateFeesCents: 400,
    });
  });

  test('a refund reduces the refund due', () => {
    expect(
      replayToDay(terms, [createPayment(10650, 5), createEntry('refund', 100, 6)], 6)
        .refundDueCents,
    ).toBe(200);
  });
});

describe('before disbursement', () => {
  const history = { terms, disbursedOn: null, isCancelled: false, entries: [] };

  test('amounts are those of day 0, with no due date', () => {
    expect(replayLoan(history, getDate(99))).toMatchObject({
      status: 'awaiting_disbursement',
      payoffCents: 10350,
      nextPaymentCents: 3550,
      nextDueDate: null,
    });
  });

  test('a cancelled loan is closed with nothing owed, and raises no limit', () => {
    const state = replayLoan({ ...history, isCancelled: true }, getDate(1));
    expect(state).toMatchObject({ status: 'closed', balanceCents: 0, payoffCents: 0 });
    expect(isSettledOnTime(state)).toBe(false);
  });
});

test('the limit rises by 25 for each loan settled on time, up to 150', () => {
  expect([0, 1, 2, 3, 4, 5].map(calculateCreditLimit)).toEqual([50, 75, 100, 125, 150, 150]);
});

test('an unpaid loan gets three reminders, and none once it is overdue', () => {
  const reminders = Array.from({ length: 100 }, (_, day) => [
    day,
    findReminder(replayToDay(terms, [], day), terms.pricing),
  ]);
  expect(reminders.filter(([, kind]) => kind)).toEqual([
    [27, 'due_soon'],
    [30, 'due_today'],
    [33, 'grace_ending'],
  ]);
});
