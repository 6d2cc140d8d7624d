import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateQuote, createTerms, formatDecimal, formatUsd, parseCents, sumBy } from '../src';
import { arbitraryTerms } from './loan-fixtures';

const listAmounts = (quote) => quote.installments.map(({ amountDueCents }) => amountDueCents);

test('US$100 over 3 months costs 106.50 at an APR of 26.07', () => {
  const quote = calculateQuote(createTerms(100, 3));
  expect(quote).toMatchObject({
    interestCents: 450,
    serviceFeeCents: 200,
    totalRepayableCents: 10650,
    aprBps: 2607,
  });
  expect(listAmounts(quote)).toEqual([3550, 3550, 3550]);
});

test('US$100 over 2 months has an APR of 29.92', () => {
  expect(calculateQuote(createTerms(100, 2)).aprBps).toBe(2992);
});

test('the last installment absorbs the rounding', () => {
  const quote = calculateQuote(createTerms(25, 3));
  expect(quote).toMatchObject({ interestCents: 113, totalRepayableCents: 2663 });
  expect(listAmounts(quote)).toEqual([888, 888, 887]);
});

test.each([
  [2, [30, 61]],
  [3, [30, 60, 91]],
])('a term of %i months falls due on days %j', (termMonths, expected) => {
  expect(
    calculateQuote(createTerms(50, termMonths)).installments.map(({ dueDay }) => dueDay),
  ).toEqual(expected);
});

test.each([
  [20, 400],
  [50, 1000],
  [150, 1000],
])('late fees on US$%i are capped at %i cents', (amountUsd, expected) => {
  expect(calculateQuote(createTerms(amountUsd, 2)).lateFeeCapCents).toBe(expected);
});

test('installments add up to the total', () => {
  fc.assert(
    fc.property(arbitraryTerms.map(calculateQuote), (quote) => {
      expect(sumBy(listAmounts(quote), Number)).toBe(quote.totalRepayableCents);
    }),
  );
});

test('no allowed loan has an APR above 29.92', () => {
  const amounts = Array.from({ length: 131 }, (_, index) => 20 + index);
  const rates = amounts.flatMap((amount) =>
    [2, 3].map((term) => calculateQuote(createTerms(amount, term)).aprBps),
  );
  expect(Math.max(...rates)).toBe(2992);
});

test('parseCents inverts formatDecimal', () => {
  fc.assert(
    fc.property(fc.integer(), (cents) => void expect(parseCents(formatDecimal(cents))).toBe(cents)),
  );
});

test.each(['', '1.234', '1e3', 'abc', '9'.repeat(20)])('parseCents rejects "%s"', (text) => {
  expect(() => parseCents(text)).toThrow(RangeError);
});

test.each([
  [5, '$0.05'],
  [123550, '$1,235.50'],
  [-100000000, '-$1,000,000.00'],
])('formatUsd(%i) is %s', (cents, expected) => {
  expect(formatUsd(cents)).toBe(expected);
});
