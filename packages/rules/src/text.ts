const KHMER_ZERO_CODE_POINT = 0x17e0;

// Format characters (U+200B is a Khmer keyboard's space), plus the default-ignorable code points
// of other categories that occur in Khmer or pasted text.
const INVISIBLE_PATTERN =
  /\p{Cf}|\u034f|\u17b4|\u17b5|\u115f|\u1160|\u3164|\uffa0|[\ufe00-\ufe0f]/gu;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

/** Applies NFKC, converts Khmer digits to ASCII, removes invisible characters and trims. */
export function normalizeInput(text: string): string {
  return removeInvisibleCharacters(text.normalize('NFKC'))
    .replace(/[០-៩]/g, (digit) => String(digit.charCodeAt(0) - KHMER_ZERO_CODE_POINT))
    .trim();
}

/** Normalizes an identifier that people write in groups, by also removing spaces and dashes. */
export function normalizeIdentifier(text: string): string {
  return normalizeInput(text).replace(/[\s\u2010-\u2015\u2212-]/g, '');
}

/** The key under which a bank transaction ID counts once. */
export function normalizeBankTxnId(bankTxnId: string): string {
  return normalizeInput(bankTxnId).toUpperCase();
}
