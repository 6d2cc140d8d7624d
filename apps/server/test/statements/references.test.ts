import { generatePaymentRef, PAYMENT_REF_ALPHABET } from '@ponleu/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeRemark } from '../../src/statements/reader/details-text';
import { findPaymentRefs, findSimilarPaymentRefs } from '../../src/statements/references';

const paymentRefs = fc
  .infiniteStream(fc.nat(31))
  .map((numbers) => generatePaymentRef(() => numbers.next().value));

test.each(
  Object.entries<(paymentRef: string) => string>({
    'in lower case among words': (ref) => `pay loan ${ref.toLowerCase()} thanks`,
    'joined to Khmer text': (ref) => `សងកម្ចី${ref}អរគុណ`,
    'split by a space': (ref) => `ref: ${ref.slice(0, 4)} ${ref.slice(4)}.`,
    'split by hyphens': (ref) => `LOAN-${[...ref].join('-')}`,
    'after a zero-width space': (ref) => `pay\u200b${ref}`,
    'with O for 0 and l for 1': (ref) => ref.replaceAll('0', 'O').replaceAll('1', 'l'),
    'with Khmer digits': (ref) => ref.replace(/\d/g, (digit) => '០១២៣៤៥៦៧៨៩'[Number(digit)]),
  }),
)('a reference is found %s', (_name, formatRemark) => {
  fc.assert(
    fc.property(paymentRefs, (paymentRef) => {
      expect(findPaymentRefs(normalizeRemark(formatRemark(paymentRef)))).toContain(paymentRef);
    }),
  );
});

test.each(
  Object.entries<(characters: string[], index: number, character: string) => string[]>({
    'a wrong character': (characters, index, character) => characters.with(index, character),
    'a missing character': (characters, index) => characters.toSpliced(index, 1),
    'an extra character': (characters, index, character) =>
      characters.toSpliced(index, 0, character),
    'swapped neighbours': (characters, index) =>
      characters.toSpliced(index, 2, ...characters.slice(index, index + 2).reverse()),
    'a word joined to it': (characters) => ['LOAN', ...characters],
  }),
)('a reference with %s is similar, and is not a match', (_name, addError) => {
  fc.assert(
    fc.property(
      paymentRefs,
      fc.nat(7),
      fc.constantFrom(...PAYMENT_REF_ALPHABET),
      (paymentRef, index, character) => {
        const remark = addError([...paymentRef], index, character).join('');
        fc.pre(remark !== paymentRef);
        expect(findPaymentRefs(remark)).not.toContain(paymentRef);
        expect(findSimilarPaymentRefs(`for my loan ${remark}`)).toContain(paymentRef);
      },
    ),
  );
});
