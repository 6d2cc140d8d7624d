import { normalizeInput } from '@ponleu/rules';

export const CODE_LENGTH = 6;

/** Returns up to six ASCII digits from typed or pasted text, which may be a whole SMS. */
export function extractCodeDigits(text: string): string {
  const digitRuns: string[] = normalizeInput(text).match(/\d+/g) ?? [];
  const code = digitRuns.find((digits) => digits.length === CODE_LENGTH);
  return code ?? digitRuns.join('').slice(0, CODE_LENGTH);
}
