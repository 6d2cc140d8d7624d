import fc from 'fast-check';
import { addDays, createTerms, replayLoan } from '../src';

export const DISBURSED_ON = '2027-01-01';

export const getDate = (day) => addDays(DISBURSED_ON, day);

let entryCount = 0;

export function createEntry(kind, amountCents, day) {
  entryCount += 1;
  const id = String(entryCount).padStart(8, '0');
  return { id, kind, amountCents, effectiveOn: getDate(day), reversesEntryId: null };
}

export const createPayment = (amountCents, day) => createEntry('payment', amountCents, day);

export const createReversal = (entry, day) => ({
  ...createEntry('reversal', entry.amountCents, day),
  reversesEntryId: entry.id,
});

export function replayToDay(terms, entries, day) {
  return replayLoan(
    { terms, disbursedOn: DISBURSED_ON, isCancelled: false, entries },
    getDate(day),
  );
}

export const arbitraryTerms = fc
  .tuple(fc.integer({ min: 20, max: 150 }), fc.constantFrom(2, 3))
  .map(([amountUsd, termMonths]) => createTerms(amountUsd, termMonths));

/** A loan, a day, and payments and waivers dated on or before that day. */
export const arbitraryLoan = fc.integer({ min: 0, max: 130 }).chain((day) =>
  fc.record({
    terms: arbitraryTerms,
    day: fc.constant(day),
    entries: fc.array(
      fc
        .tuple(
          fc.constantFrom('payment', 'payment', 'waiver'),
          fc.integer({ min: 1, max: 5000 }),
          fc.integer({ min: 0, max: day }),
        )
        .map((values) => createEntry(...values)),
      { maxLength: 6 },
    ),
  }),
);
