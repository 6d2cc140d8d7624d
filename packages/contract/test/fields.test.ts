import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  amountField,
  bankTxnIdField,
  dateField,
  monthlyIncomeField,
  nameField,
  nineDigitsField,
  phoneField,
  reasonField,
  sixDigitCodeField,
} from '../src';

const getProblem = (field, value) => field.safeParse(value).error?.issues[0].message;

test.each([
  '012 345 678',
  '12345678',
  '+855 12 345 678',
  '+855 012 345 678',
  '85512345678',
  '0085512345678',
  '០១២៣៤៥៦៧៨',
  '(012)\u200b345-678',
])('"%s" is the phone number +85512345678', (text) =>
  expect(phoneField.parse(text)).toBe('+85512345678'),
);

test('a phone number may have seven digits after its prefix', () => {
  expect(phoneField.parse('096 234 5678')).toBe('+855962345678');
});

test.each(['', '012 345', '+66 81 234 5678', '023 723 456', 'call 012345678'])(
  '"%s" is not a Cambodian mobile number',
  (text) => {
    expect(getProblem(phoneField, text)).toBe('invalid_phone');
  },
);

test.each([
  [35.5, '35.50'],
  ['$35.5', '35.50'],
  ['35,50', '35.50'],
  ['៣៥.៥០', '35.50'],
  ['1,200', '1200.00'],
  ['1.200,50 USD', '1200.50'],
])('the amount %j is %s', (value, expected) => expect(amountField.parse(value)).toBe(expected));

test.each(['35.505', 0.1 + 0.2, '-5', '1e3', '', '1,2,3'])('the amount %j is refused', (value) => {
  expect(getProblem(amountField, value)).toBe('invalid_amount');
});

test.each([800000, '800,000', '៨០០ ០០០', '1200000', '20000', '800000៛', '15000 Riel'])(
  'the monthly income %j is refused as riel',
  (value) => expect(getProblem(monthlyIncomeField, value)).toBe('income_in_riel'),
);

test('a monthly income below 20,000 is in dollars', () => {
  expect(monthlyIncomeField.parse('$19,999.99')).toBe('19999.99');
});

test('an account number keeps its leading zeros', () => {
  expect(nineDigitsField.parse('០០០ 123-456')).toBe('000123456');
});

test('a code may be typed in Khmer digits', () => {
  expect(sixDigitCodeField.parse('១២៣\u200b៤៥៦')).toBe('123456');
});

test.each(['2027-02-29', '2027--01', '0001-01-01', '11/01/2027'])('"%s" is not a date', (text) => {
  expect(getProblem(dateField, text)).toBe('invalid_date');
});

test('a name of invisible characters is missing', () => {
  expect(getProblem(nameField, '\u200b \u200d')).toBe('required');
});

test("a name keeps a Khmer keyboard's space, and no invisible character", () => {
  expect(nameField.parse('\u202eSAMPLE\u200bDARA\u200b')).toBe('SAMPLE DARA');
});

test('a value of the wrong type is invalid, and not missing', () => {
  expect([123456789, undefined].map((value) => getProblem(nineDigitsField, value))).toEqual([
    'invalid',
    'required',
  ]);
});

test('text loses the characters that PostgreSQL rejects', () => {
  expect(reasonField.parse('a\u0000b\ud800c\n😀')).toBe('abc\n😀');
});

test("a field's output is valid input with the same result", () => {
  const arbitraryText = fc.string({
    unit: fc.constantFrom(...'019០៩.,$ aK\u200b\u0000\u00a0-'),
    maxLength: 9,
  });
  fc.assert(
    fc.property(
      fc.constantFrom(amountField, nameField, bankTxnIdField, reasonField),
      arbitraryText,
      (field, text) => {
        const { success, data } = field.safeParse(text);
        fc.pre(success);
        expect(field.parse(data)).toBe(data);
      },
    ),
    { numRuns: 500 },
  );
});
