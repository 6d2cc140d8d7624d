import { LANGUAGES } from '@ponleu/contract';
import {
  addDays,
  calculateQuote,
  createTerms,
  CURRENT_PRICING,
  formatUsd,
  MAX_LOAN_USD,
  MIN_LOAN_USD,
  replayLoan,
  TERM_MONTHS,
} from '@ponleu/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  AGREEMENT_SECTIONS,
  INSTALLMENT_LINE,
  PAYOFF_LINE,
} from '../src/applications/agreement-text';
import { renderAgreement } from '../src/applications/render-agreement';

const lender = {
  name: 'Sample Lender',
  payTo: { accountNo: '000000002', accountName: 'SAMPLE LENDER', khqr: null },
};
const application = {
  id: '00000000-0000-4000-8000-000000000001',
  fullName: 'SAMPLE DARA',
  idNumber: '010203040',
  abaAccountNo: '000123456',
  abaHolderName: 'SAMPLE DARA',
};
const arbitraryTerms = fc
  .tuple(fc.integer({ min: MIN_LOAN_USD, max: MAX_LOAN_USD }), fc.constantFrom(...TERM_MONTHS))
  .map(([amountUsd, termMonths]) => createTerms(amountUsd, termMonths));

test('both languages have the same placeholders on each line', () => {
  const listPlaceholders = (text: string) =>
    text.split('\n').map((line) => line.match(/\{\{\w+\}\}/g)?.sort());
  for (const { en, km } of [...AGREEMENT_SECTIONS, INSTALLMENT_LINE, PAYOFF_LINE]) {
    expect(listPlaceholders(km)).toEqual(listPlaceholders(en));
  }
});

test('states every amount of the quote', () => {
  fc.assert(
    fc.property(arbitraryTerms, fc.constantFrom(...LANGUAGES), (terms, language) => {
      const { text } = renderAgreement({ lender, application, terms }, language);
      const { installments, termDays, aprBps, ...amounts } = calculateQuote(terms);
      for (const cents of [
        ...Object.values(amounts),
        ...installments.map(({ amountDueCents }) => amountDueCents),
      ]) {
        expect(text).toContain(formatUsd(cents));
      }
    }),
  );
});

test('states the payoffs that the replay charges before late fees', () => {
  fc.assert(
    fc.property(arbitraryTerms, (terms) => {
      const history = { terms, disbursedOn: '2027-01-11', isCancelled: false, entries: [] };
      const getPayoff = (day: number) => {
        const state = replayLoan(history, addDays(history.disbursedOn, day));
        return formatUsd(state.payoffCents - state.lateFeesCents);
      };
      const { text } = renderAgreement({ lender, application, terms }, 'en');
      const lines = [...text.matchAll(/From day (\d+) to day (\d+): (\S+)/g)];

      expect(lines).toHaveLength(terms.termMonths);
      for (const [, firstDay, lastDay, amount] of lines) {
        expect([getPayoff(Number(firstDay)), getPayoff(Number(lastDay))]).toEqual([amount, amount]);
      }
    }),
  );
});

test("uses the offer's pricing and not the current one", () => {
  const terms = createTerms(50, 2, { ...CURRENT_PRICING, graceDays: 5, firstLateFeeCents: 125 });
  expect(renderAgreement({ lender, application, terms }, 'en').text).toContain(
    'we charge $1.25 on day 6',
  );
});

test('keeps a placeholder in a name literal', () => {
  const input = {
    lender,
    application: { ...application, fullName: 'SAMPLE {{principal}} $&' },
    terms: createTerms(50, 2),
  };
  expect(renderAgreement(input, 'en').text).toContain('the borrower, SAMPLE {{principal}} $&,');
});
