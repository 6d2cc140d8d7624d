import { formatDecimal } from '@ponleu/rules';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildDetails,
  formatLocalTime,
  formatTable,
  PLAIN_HEADER,
  readCredits,
  readRefusal,
} from './fixtures';

function buildAmountFile(...amounts: string[]) {
  return `${PLAIN_HEADER}\n${formatTable(amounts.map((amount) => ['2027-03-02', amount, 'x', 'T1']))}`;
}

function buildDateFile(...dates: string[]) {
  return `${PLAIN_HEADER}\n${formatTable(dates.map((date) => [date, '5.00', 'x', 'T1']))}`;
}

async function readAmounts(file: string) {
  return (await readCredits(file)).map(
    ({ amountCents, currency }) => `${formatDecimal(amountCents)} ${currency}`,
  );
}

async function readTimes(file: string) {
  return (await readCredits(file)).map(({ receivedAtMs }) => formatLocalTime(receivedAtMs));
}

describe('amounts', () => {
  test.each([
    '1234.5',
    '1,234.50',
    '1.234,50',
    '1 234,5',
    "1'234.50",
    '$1,234.50',
    '1234.50 usd',
    'USD 1234.50',
    '+1234.50',
    '1234.50 CR',
    '1234.50Cr',
    '១២៣៤.៥០',
    '１２３４.５',
    '1234.500',
    '1.234500E+03',
    '="1234.50"',
  ])('%s is 1234.50 dollars', async (text) => {
    expect(await readAmounts(buildAmountFile(text))).toEqual(['1234.50 USD']);
  });

  test.each([
    '-20.00',
    '−20.00',
    '(20.00)',
    '($20.00)',
    '-$20',
    '$-20',
    '20.00-',
    '20.00 DR',
    '0.00',
  ])('%s in a signed column is not a credit', async (text) => {
    expect(await readAmounts(buildAmountFile(text))).toEqual([]);
  });

  test.each([
    'abc',
    'n/a',
    '#VALUE!',
    '########',
    'about 20',
    '20.505.5',
    '1,23,4',
    '0.125',
    '20 30',
    '-20 CR',
    '999999999999',
  ])('%s is refused', async (value) => {
    expect(await readRefusal(buildAmountFile('5.00', value))).toEqual({
      code: 'statement_amount_unreadable',
      line: 3,
      value,
    });
  });

  test.each(['1.234', '1,234', '35.500'])('%s is ambiguous on its own', async (value) => {
    expect(await readRefusal(buildAmountFile(value))).toEqual({
      code: 'statement_amount_ambiguous',
      line: 2,
      value,
    });
  });

  test.each([
    ['1,234', '5.25', '1234.00 USD'],
    ['1.234', '5,25', '1234.00 USD'],
    ['35.500', '5.25', '35.50 USD'],
  ])('%s in a file that also has %s is %s', async (text, other, expected) => {
    expect((await readAmounts(buildAmountFile(text, other)))[0]).toBe(expected);
  });

  test('scientific notation that may have lost cents is refused', async () => {
    expect((await readRefusal(buildAmountFile('1.78E+01'))).code).toBe('statement_amount_rounded');
  });

  test('a Dr/Cr column gives the direction', async () => {
    const file = `${PLAIN_HEADER},Dr/Cr\n2027-03-02,20.00,x,T1,DR\n2027-03-02,7.00,x,T2,CR`;
    expect(await readAmounts(file)).toEqual(['7.00 USD']);
  });

  test('any amount survives the number format of any locale', async () => {
    const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'km-KH-u-nu-khmr');
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 999_999_999 }), locale, async (cents, tag) => {
        const text = (cents / 100).toLocaleString(tag, { style: 'currency', currency: 'USD' });
        expect(await readAmounts(buildAmountFile(text))).toEqual([`${formatDecimal(cents)} USD`]);
      }),
    );
  });
});

describe('riel is never read as dollars', () => {
  const details = buildDetails('T1', 'Mar 02, 2027 08:05 AM', 'x', '41,000.00 KHR');
  test.each(
    Object.entries({
      'a sign on the amount': buildAmountFile('41,000៛'),
      'a currency column': `${PLAIN_HEADER},Currency\n2027-03-02,$41000,x,T1,khr`,
      'the column title': 'Date,Amount (KHR),Reference\n2027-03-02,41000,x',
      'a title above the table': `Currency:,KHR\n${buildAmountFile('41000')}`,
      'an original amount that was not converted': `Date;Details;Money In\n2027-03-02;${details};41000`,
    }),
  )('%s', async (_name, file) => {
    expect(await readAmounts(file)).toEqual(['41000.00 KHR']);
  });
});

describe('dates', () => {
  test.each([
    '2027-03-02',
    '2027/3/2',
    '20270302',
    'Mar 02, 2027',
    '2-Mar-27',
    '02MAR2027',
    'Tuesday, March 2nd, 2027',
    'ថ្ងៃទី២ ខែមីនា ឆ្នាំ២០២៧',
    '46448',
  ])('%s is 2 March 2027', async (text) => {
    expect(await readTimes(buildDateFile(text))).toEqual(['2027-03-02 00:00']);
  });

  test.each([
    ['2027-03-02 23:59:59', '2027-03-02 23:59'],
    ['Mar 2, 2027 12:10 AM', '2027-03-02 00:10'],
    ['Mar 2, 2027, 12:10 p.m.', '2027-03-02 12:10'],
    ['2027-03-01T17:30:00.000Z', '2027-03-02 00:30'],
    ['2027-03-02T00:30:00+07:00', '2027-03-02 00:30'],
    ['46448.75', '2027-03-02 18:00'],
  ])('%s is %s in Cambodia', async (text, expected) => {
    expect(await readTimes(buildDateFile(text))).toEqual([expected]);
  });

  test.each(['2027-02-30', '31/04/2027', 'Feb 29, 2027', '2027-03-02 25:00'])(
    '%s is kept as a credit without a date',
    async (text) => {
      expect(await readTimes(buildDateFile(text))).toEqual([null]);
    },
  );

  test.each(['yesterday', '2 Mar', '03/2027', '7'])('%s is refused', async (value) => {
    expect(await readRefusal(buildDateFile(value))).toEqual({
      code: 'statement_date_unreadable',
      line: 2,
      value,
    });
  });

  test.each(
    Object.entries({
      'nothing shows the order': buildDateFile('02/03/2027', '03/03/2027'),
      'the file shows both orders': buildDateFile('02/03/2027', '13/03/2027', '03/14/2027'),
    }),
  )('a numeric date is refused when %s', async (_name, file) => {
    expect(await readRefusal(file)).toEqual({
      code: 'statement_date_ambiguous',
      line: 2,
      value: '02/03/2027',
    });
  });

  test.each(
    Object.entries({
      'a later day above 12': buildDateFile('02/03/27', '13/03/27'),
      'a later day above 12, month first': buildDateFile('3/2/2027', '3/13/2027'),
      'the column title': 'Date (MM/DD/YYYY),Amount,Reference\n03/02/2027,5,x',
      "another row's details": `Date;Details;Credit\n02.03.2027;cash;5\n04.03.2027;${buildDetails('T1', 'Mar 04, 2027 08:05 AM', '')};5`,
    }),
  )('the order of day and month is shown by %s', async (_name, file) => {
    expect((await readTimes(file))[0]).toBe('2027-03-02 00:00');
  });
});

describe('bank IDs', () => {
  test.each(['1.23457E+15', '1,23457E+15', '1E+16', '4711.00', '4,711', '#REF!'])(
    '%s is refused as damaged',
    async (value) => {
      expect(await readRefusal(`${PLAIN_HEADER}\n2027-03-02,5,x,"${value}"`)).toEqual({
        code: 'statement_bank_id_unreadable',
        line: 2,
        value,
      });
    },
  );

  test.each([
    ['007', '007'],
    ["'007", '007'],
    ['1E234567', '1E234567'],
    ['', null],
    ['-', null],
    ['N/A', null],
  ])('"%s" is read as %s', async (text, bankTxnId) => {
    expect(await readCredits(`${PLAIN_HEADER}\n2027-03-02,5,x,${text}`)).toMatchObject([
      { bankTxnId },
    ]);
  });
});
