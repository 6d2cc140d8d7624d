/** An amount in US cents. Always a safe integer. */
export type Cents = number;

export const CENTS_PER_USD = 100;
export const BASIS_POINTS_PER_UNIT = 10_000;

const DECIMAL_PATTERN = /^(-?)(\d+)(?:\.(\d{1,2}))?$/;

/** Integer division of non-negative operands, rounded half up. */
export function divideHalfUp(dividend: number, divisor: number): number {
  const doubled = 2 * dividend + divisor;
  if (
    !Number.isInteger(dividend) ||
    !Number.isSafeInteger(doubled) ||
    dividend < 0 ||
    divisor <= 0
  ) {
    throw new RangeError(
      `Expected safe non-negative integers: dividend=${dividend}, divisor=${divisor}`,
    );
  }
  return (doubled - (doubled % (2 * divisor))) / (2 * divisor);
}

/** Formats hundredths (cents, or basis points as a percentage): 3550 gives "35.50". */
export function formatDecimal(hundredths: number): string {
  if (!Number.isSafeInteger(hundredths)) {
    throw new RangeError(`Expected a safe integer: hundredths=${hundredths}`);
  }
  const digits = String(Math.abs(hundredths)).padStart(3, '0');
  return `${hundredths < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** The inverse of formatDecimal. Accepts zero to two decimal places. */
export function parseCents(decimal: string): Cents {
  const [, sign, whole, fraction = ''] = DECIMAL_PATTERN.exec(decimal) ?? [];
  const cents = whole === undefined ? NaN : Number(whole + fraction.padEnd(2, '0'));
  if (!Number.isSafeInteger(cents)) {
    throw new RangeError(`Expected a decimal with at most two places: decimal="${decimal}"`);
  }
  return sign && cents > 0 ? -cents : cents;
}

/** Formats an amount for display in either language: 123550 gives "$1,235.50". */
export function formatUsd(cents: Cents): string {
  const grouped = formatDecimal(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? '-' : ''}$${grouped}`;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
