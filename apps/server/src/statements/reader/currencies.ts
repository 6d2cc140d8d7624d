const CURRENCY_CODES = new Map([
  ...Intl.supportedValuesOf('currency').map((code) => [code, code] as const),
  ...Object.entries({
    USD: ['$', 'US$', '$US', 'USD$', 'DOLLAR', 'DOLLARS', 'USDOLLAR', 'USDOLLARS', 'ដុល្លារ'],
    KHR: ['៛', 'RIEL', 'RIELS', 'រៀល'],
    EUR: ['€'],
    GBP: ['£'],
    THB: ['฿'],
    VND: ['₫'],
  }).flatMap(([code, names]) => names.map((name) => [name, code] as const)),
]);

/** The ISO 4217 code for a currency's code, sign or name. */
export function parseCurrency(text: string): string | undefined {
  return CURRENCY_CODES.get(text.toUpperCase().replace(/[\s.]/g, ''));
}

/** The first currency that `text` names, as in "Amount (KHR)". */
export function findCurrency(text: string): string | undefined {
  return text
    .split(/[^\p{L}\p{M}\p{Sc}]+/u)
    .map(parseCurrency)
    .find(Boolean);
}

/** The account's currency, from a title such as "Currency: EUR" or "Savings account (KHR)". */
export function findTitleCurrency(title: string): string | undefined {
  // Without a label only Cambodia's two currencies count, because ALL and TOP are also codes.
  const [, labelled, unlabelled] =
    /(?:currency|ccy|រូបិយប័ណ្ណ)(.{1,30})|\b(USD|KHR)\b/i.exec(title) ?? [];
  const currency = findCurrency(labelled ?? unlabelled ?? '');
  return currency === 'ALL' ? undefined : currency;
}
