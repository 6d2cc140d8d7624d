import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createNameKey, createNameKeyRecords } from '../src/search/name-keys';

const wordArbitrary = fc.string({
  unit: fc.constantFrom('a', 'A', 'b', 'ក', 'ា'),
  minLength: 1,
  maxLength: 5,
});

function countMatches(words: string[], text: string): number {
  const prefix = createNameKey(text);
  const records = createNameKeyRecords('user', words.join(' '));
  return records.filter(({ key, previousKey }) => key.startsWith(prefix) && previousKey < prefix)
    .length;
}

test('each word of a name matches exactly one of its keys', () => {
  fc.assert(
    fc.property(fc.array(wordArbitrary, { minLength: 1, maxLength: 8 }), (words) => {
      for (const word of words) expect(countMatches(words, word)).toBe(1);
    }),
  );
});

test('the words of a three-word name match in any order', () => {
  fc.assert(
    fc.property(
      fc.tuple(wordArbitrary, wordArbitrary, wordArbitrary),
      fc.shuffledSubarray([0, 1, 2], { minLength: 1 }),
      (words, order) => {
        expect(countMatches(words, order.map((index) => words[index]).join(' '))).toBe(1);
      },
    ),
  );
});

test('a name that NFKC expands still has a short key', () => {
  expect(createNameKey('㌀'.repeat(120))).toHaveLength(60);
});
