import { DECLINE_REASONS, LANGUAGES, MESSAGE_KINDS, MESSAGE_WAITING_SMS } from '@ponleu/contract';
import { addDays, formatUsd, IDENTITY_DOCUMENT_KINDS } from '@ponleu/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { presentMessage } from '../src/messages/present-message';

const KHMER_PATTERN = /\p{Script=Khmer}/u;
const KINDS_WITHOUT_AMOUNT = ['application_declined', 'retake_requested', 'support_reply'];

const cents = fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 99_999_999 }));
const date = fc.nat(3_000).map((dayCount) => addDays('2027-01-01', dayCount));
const nextLateFee = fc.option(fc.record({ date, amountCents: cents }));
const slot = fc.oneof(
  fc.record({ kind: fc.constantFrom(...IDENTITY_DOCUMENT_KINDS), monthCovered: fc.constant(null) }),
  fc.record({ kind: fc.constant('statement'), monthCovered: date }),
);

/** The fields of every kind of content. Each kind reads its own. */
const contentFields = fc.record({
  amountCents: cents,
  balanceCents: cents,
  refundDueCents: cents,
  expiresAt: date.map((day) => `${day}T03:00:00.000Z`),
  receivedOn: date,
  dueDate: date,
  reason: fc.constantFrom(...DECLINE_REASONS),
  slots: fc.array(slot, { minLength: 1, maxLength: 10 }),
  entryKind: fc.constantFrom('payment', 'waiver', 'refund'),
  nextLateFee,
  shortfall: fc.option(fc.record({ amountCents: cents, nextLateFee, dailyLateFeeCents: cents })),
});

function renderContent(content, language) {
  const { title, body } = presentMessage(
    { id: 'id', subjectId: 'id', content, createdAt: new Date(0), readAt: null },
    language,
  );
  return `${title} ${body}`;
}

test.for(MESSAGE_KINDS)('%s in English has no Khmer, placeholder, raw enum or ISO date', (kind) => {
  fc.assert(
    fc.property(contentFields, (fields) => {
      const text = renderContent({ ...fields, kind }, 'en');
      expect(text).not.toMatch(KHMER_PATTERN);
      expect(text).not.toMatch(/[{}_]|undefined|NaN|\d{4}-\d{2}/);
    }),
  );
});

test.for(MESSAGE_KINDS)("%s in Khmer has no Latin word except the bank's name", (kind) => {
  fc.assert(
    fc.property(contentFields, (fields) => {
      expect(renderContent({ ...fields, kind }, 'km').replace('ABA', '')).not.toMatch(
        /[a-z{}]|\d{4}-\d{2}/i,
      );
    }),
  );
});

test.for(MESSAGE_KINDS.filter((kind) => !KINDS_WITHOUT_AMOUNT.includes(kind)))(
  '%s states the same amounts in both languages',
  (kind) => {
    fc.assert(
      fc.property(contentFields, (fields) => {
        const [khmerAmounts, englishAmounts] = LANGUAGES.map((language) =>
          renderContent({ ...fields, kind }, language).match(/\$[\d,]+\.\d{2}/g),
        );
        expect(englishAmounts[0]).toBe(formatUsd(fields.amountCents));
        expect(khmerAmounts).toEqual(englishAmounts);
      }),
    );
  },
);

test('a retake request names each photo', () => {
  const slots = [
    { kind: 'selfie', monthCovered: null },
    { kind: 'statement', monthCovered: '2026-11-01' },
  ];
  expect(renderContent({ kind: 'retake_requested', slots }, 'en')).toContain(
    'your selfie, your bank statement for November 2026.',
  );
});

test.for(LANGUAGES)('the %s SMS fits in one UCS-2 segment', (language) => {
  expect(MESSAGE_WAITING_SMS[language].length).toBeLessThanOrEqual(70);
});

test.for(LANGUAGES)('the %s SMS has no digit and no word about debt', (language) => {
  expect(MESSAGE_WAITING_SMS[language]).not.toMatch(
    /\p{N}|\$|loan|pay|due|owe|debt|late|កម្ចី|សង|បំណុល|ប្រាក់/iu,
  );
});
