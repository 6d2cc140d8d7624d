import * as fc from 'fast-check';
import { extractCodeDigits } from '@/lib/one-time-code';

test.each([
  ['012', '012'],
  ['០១២៣៤៥', '012345'],
  ['012 345', '012345'],
  ['012\u200b345', '012345'],
  ['0123456', '012345'],
  ['Valid for 5 minutes: 012345.', '012345'],
  ['code', ''],
])('%j gives %j', (text, expected) => {
  expect(extractCodeDigits(text)).toBe(expected);
});

test('any text gives at most six ASCII digits', () => {
  const character = fc.oneof(
    fc.constantFrom(...'0123456789០៥៩ '),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 40 }), (text) => {
      expect(extractCodeDigits(text)).toMatch(/^\d{0,6}$/);
    }),
    { seed: 1 },
  );
});
