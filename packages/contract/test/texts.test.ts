import { expect, test } from 'vitest';
import { buildRouteUrl, FIELD_PROBLEMS, formatDateTime, renderText } from '../src';
import { refusals } from '../src/refusals';

const texts = Object.entries({ ...refusals, ...FIELD_PROBLEMS });
const listPlaceholders = (text) => [...new Set(text.match(/\{\{\w+\}\}/g))].sort().join();

test('each refusal has the same placeholders in both languages', () => {
  expect(texts.filter(([, { en, km }]) => listPlaceholders(en) !== listPlaceholders(km))).toEqual(
    [],
  );
});

test('each Khmer refusal is in Khmer script', () => {
  expect(texts.filter(([, { km }]) => !/\p{Script=Khmer}/u.test(km))).toEqual([]);
});

test('a value that looks like a placeholder stays text', () => {
  expect(
    renderText({ en: '{{first}} {{second}}', km: '' }, 'en', { first: '{{second}} $&', second: 2 }),
  ).toBe('{{second}} $& 2');
});

test.each([
  ['en', '9 January 2027, 00:05'],
  ['km', '9 មករា 2027 ម៉ោង 00:05'],
])('a time in %s is Cambodian, with the month named', (language, expected) => {
  expect(formatDateTime(new Date('2027-01-08T17:05:00Z'), language)).toBe(expected);
});

test('a path parameter is percent-encoded', () => {
  expect(buildRouteUrl('getLoanByPaymentRef', { params: { paymentRef: 'a/b?c' } })).toBe(
    '/payment-refs/a%2Fb%3Fc',
  );
});
