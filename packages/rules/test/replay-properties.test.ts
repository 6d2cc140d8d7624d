import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  countDaysBetween,
  findNextChangeDate,
  findReminder,
  getLoanAccountAmounts,
  sumBy,
} from '../src';
import {
  arbitraryLoan,
  createPayment,
  createReversal,
  DISBURSED_ON,
  replayToDay,
} from './loan-fixtures';

function checkLoans(assertProperty) {
  fc.assert(
    fc.property(arbitraryLoan, (loan) => {
      assertProperty(replayToDay(loan.terms, loan.entries, loan.day), loan);
    }),
    { numRuns: 400 },
  );
}

test('late fees never exceed the cap', () => {
  checkLoans((state, { terms }) =>
    expect(state.lateFeesCents).toBeLessThanOrEqual(Math.min(1000, terms.principalCents / 5)),
  );
});

test('the order of recording changes nothing', () => {
  checkLoans((state, { terms, entries, day }) =>
    expect(replayToDay(terms, entries.toReversed(), day)).toEqual(state),
  );
});

test('paying the payoff settles the loan with nothing over, for good', () => {
  checkLoans((state, { terms, entries, day }) => {
    fc.pre(state.payoffCents > 0);
    const later = replayToDay(
      terms,
      [...entries, createPayment(state.payoffCents, day)],
      day + 200,
    );
    expect(later).toMatchObject({ settledOn: state.asOf, payoffCents: 0, refundDueCents: 0 });
  });
});

test('the payoff holds until its stated date, and rises on the next', () => {
  checkLoans((state, { terms, entries }) => {
    fc.pre(state.payoffValidUntil !== null);
    const lastDay = countDaysBetween(DISBURSED_ON, state.payoffValidUntil);
    expect(replayToDay(terms, entries, lastDay).payoffCents).toBe(state.payoffCents);
    expect(replayToDay(terms, entries, lastDay + 1).payoffCents).toBeGreaterThan(state.payoffCents);
  });
});

test('paying the next payment leaves nothing past due', () => {
  checkLoans((state, { terms, entries, day }) => {
    expect(
      replayToDay(terms, [...entries, createPayment(state.nextPaymentCents, day)], day).daysPastDue,
    ).toBe(0);
  });
});

test('a reversed payment leaves no trace', () => {
  checkLoans((state, { terms, entries, day }) => {
    const payment = createPayment(3000, Math.floor(day / 2));
    expect(replayToDay(terms, [payment, ...entries, createReversal(payment, day)], day)).toEqual(
      state,
    );
  });
});

test('waivers never exceed the fees charged', () => {
  checkLoans((state) => expect(state.waivedCents).toBeLessThanOrEqual(state.lateFeesCents));
});

test("a loan's accounts balance", () => {
  checkLoans((state) => expect(sumBy(Object.values(getLoanAccountAmounts(state)), Number)).toBe(0));
});

test('nothing that is stored changes, and no reminder is due, before the next change date', () => {
  const selectStored = ({ status, payoffCents, lateFeesCents, installments }) => ({
    status,
    payoffCents,
    lateFeesCents,
    installments,
  });
  checkLoans((state, { terms, entries, day }) => {
    const nextChangeOn = findNextChangeDate(state, terms.pricing);
    const nextChangeDay = nextChangeOn ? countDaysBetween(DISBURSED_ON, nextChangeOn) : day + 40;
    expect(nextChangeDay).toBeGreaterThan(day);
    for (let laterDay = day + 1; laterDay < nextChangeDay; laterDay += 1) {
      const later = replayToDay(terms, entries, laterDay);
      expect(selectStored(later)).toEqual(selectStored(state));
      expect(findReminder(later, terms.pricing)).toBeNull();
    }
  });
});

test('the figures behind lists change only with an entry', () => {
  checkLoans(
    (
      { nextDueDate, overdueFrom, settledOn, refundDueCents, outstandingPrincipalCents },
      { terms, entries, day },
    ) => {
      expect(replayToDay(terms, entries, day + 75)).toMatchObject({
        nextDueDate,
        overdueFrom,
        settledOn,
        refundDueCents,
        outstandingPrincipalCents,
      });
    },
  );
});
