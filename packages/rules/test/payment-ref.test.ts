import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generatePaymentRef, parsePaymentRef, PAYMENT_REF_ALPHABET } from '../src';

function createRef(values) {
  const iterator = values.values();
  return generatePaymentRef(() => iterator.next().value);
}

const arbitraryRef = fc.array(fc.nat(31), { minLength: 7, maxLength: 7 }).map(createRef);

test('a generated reference is valid', () => {
  fc.assert(fc.property(arbitraryRef, (ref) => void expect(parsePaymentRef(ref)).toBe(ref)));
});

test('any single wrong character is detected', () => {
  fc.assert(
    fc.property(arbitraryRef, fc.nat(7), (ref, index) => {
      const variants = [...PAYMENT_REF_ALPHABET].map((character) =>
        [...ref].with(index, character).join(''),
      );
      expect(variants.filter((variant) => parsePaymentRef(variant))).toEqual([ref]);
    }),
  );
});

test('a swap of two different characters is detected', () => {
  fc.assert(
    fc.property(arbitraryRef, fc.nat(7), fc.nat(7), (ref, first, second) => {
      fc.pre(ref[first] !== ref[second]);
      expect(
        parsePaymentRef([...ref].with(first, ref[second]).with(second, ref[first]).join('')),
      ).toBeNull();
    }),
  );
});

test.each(['o1l2-abc', 'O I 1 2 A B C ', '០១១២\u200bABC'])('"%s" is read as 0112ABC', (body) => {
  const ref = createRef([0, 1, 1, 2, 10, 11, 12]);
  expect(parsePaymentRef(body + ref.at(-1))).toBe(ref);
});
