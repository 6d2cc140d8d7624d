import {
  normalizePaymentRef,
  parsePaymentRef,
  PAYMENT_REF_ALPHABET,
  PAYMENT_REF_LENGTH,
} from '@ponleu/rules';

/** Bounds the work for one remark: each word has hundreds of corrections to test. */
const MAX_CORRECTED_WORDS = 4;

/** Each run of consecutive `tokens` whose joined length is `length`. */
function joinTokens(tokens: string[], length: number): string[] {
  return tokens.flatMap((_token, start) => {
    let word = '';
    for (let index = start; index < tokens.length && word.length < length; index += 1)
      word += tokens[index];
    return word.length === length ? [word] : [];
  });
}

function splitTokens(text: string): string[] {
  return text.match(/[a-z\d]+/gi) ?? [];
}

function selectValidRefs(words: string[]): string[] {
  return [...new Set(words.map(parsePaymentRef).filter((paymentRef) => paymentRef !== null))];
}

/**
 * The well-formed references in a normalized remark, which spaces or hyphens may split. One random
 * word in 32 passes the check character, so a result counts only if a loan has it.
 */
export function findPaymentRefs(remark: string): string[] {
  return selectValidRefs(
    remark
      .split(/[^a-z\d\s\p{Pd}−]+/iu)
      .flatMap((phrase) => joinTokens(splitTokens(phrase), PAYMENT_REF_LENGTH)),
  );
}

/** The check character allows at most one character between `prefix` and `suffix`. */
function fillGap(prefix: string, suffix: string): string[] {
  const character = [...PAYMENT_REF_ALPHABET].find((candidate) =>
    parsePaymentRef(prefix + candidate + suffix),
  );
  return character === undefined ? [] : [prefix + character + suffix];
}

/** Undoes one extra, missing or wrong character, or one swap of neighbours, at each index. */
function listCorrections(word: string): string[] {
  return Array.from({ length: Math.max(word.length, PAYMENT_REF_LENGTH) }, (_, index) => {
    const prefix = word.slice(0, index);
    if (word.length > PAYMENT_REF_LENGTH) return [prefix + word.slice(index + 1)];
    if (word.length < PAYMENT_REF_LENGTH) return fillGap(prefix, word.slice(index));
    const swapped = prefix + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);
    return [swapped, ...fillGap(prefix, word.slice(index + 1))];
  }).flat();
}

function listSubstrings(token: string): string[] {
  return Array.from({ length: token.length - PAYMENT_REF_LENGTH + 1 }, (_, index) =>
    token.slice(index, index + PAYMENT_REF_LENGTH),
  );
}

/** The references that a remark has with one typing error, or inside a longer word. */
export function findSimilarPaymentRefs(remark: string): string[] {
  const tokens = splitTokens(remark);
  // Most references have a digit, and most are typed as one word.
  const getPriority = (word: string): number =>
    2 * Number(/\d/.test(word)) + Number(tokens.includes(word));
  const words = [0, -1, 1]
    .flatMap((difference) => joinTokens(tokens, PAYMENT_REF_LENGTH + difference))
    .sort((left, right) => getPriority(right) - getPriority(left))
    .slice(0, MAX_CORRECTED_WORDS);
  return selectValidRefs([
    ...words.map(normalizePaymentRef).flatMap(listCorrections),
    ...tokens.flatMap(listSubstrings),
  ]);
}
