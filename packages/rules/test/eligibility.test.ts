import { describe, expect, test } from 'vitest';
import {
  compareNames,
  findFailedCriteria,
  findMissingSlots,
  findSubmissionProblem,
  getMonthStart,
  IDENTITY_DOCUMENT_KINDS,
  isAdult,
} from '../src';

const TODAY = '2027-01-11';

function listDocuments(monthOffsets) {
  return [
    ...IDENTITY_DOCUMENT_KINDS.map((kind) => ({ kind, monthCovered: null })),
    ...monthOffsets.map((offset) => ({
      kind: 'statement',
      monthCovered: getMonthStart(TODAY, -offset),
    })),
  ];
}

test.each([
  ['2009-01-11', '2027-01-11', true],
  ['2009-01-12', '2027-01-11', false],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
])('isAdult(%s, %s) is %s', (dob, today, expected) => {
  expect(isAdult(dob, today)).toBe(expected);
});

test('every failed eligibility answer is reported', () => {
  const answers = {
    dob: '2010-01-01',
    hasNationalId: true,
    hasIncome: false,
    hasAbaAccount: true,
    ownsPhone: false,
  };
  expect(findFailedCriteria(answers, TODAY)).toEqual(['age', 'hasIncome', 'ownsPhone']);
});

test.each([
  ['SAMPLE ONE', ' sample  one', 'match'],
  ['SAMPLE ONE', 'SAMPLE\u200bONE\ufeff', 'match'],
  ['SAMPLE ONE', 'ＳＡＭＰＬＥ ＯＮＥ', 'match'],
  ['SAMPLE ONE', 'One Sample', 'word_order'],
  ['SAMPLE ONE', 'SAMPLE TWO', 'mismatch'],
  ['\u200b', ' ', 'mismatch'],
])('compareNames(%j, %j) is %s', (left, right, expected) => {
  expect(compareNames(left, right)).toBe(expected);
});

describe('statement months', () => {
  test.each([0, 1, 2])('six months that end %i months ago are complete', (newest) => {
    expect(
      findMissingSlots(listDocuments([0, 1, 2, 3, 4, 5].map((offset) => offset + newest)), TODAY),
    ).toEqual([]);
  });

  test('a gap is reported', () => {
    expect(findMissingSlots(listDocuments([0, 1, 2, 4, 5, 6]), TODAY)).toEqual([
      { kind: 'statement', monthCovered: '2026-10-01' },
    ]);
  });

  test('a returning borrower needs only the fewest new months', () => {
    const missing = findMissingSlots(listDocuments([4, 5, 6, 7, 8, 9]), TODAY);
    expect(missing.map(({ monthCovered }) => monthCovered)).toEqual(['2026-10-01', '2026-11-01']);
  });
});

describe('submission', () => {
  const profile = {
    fullName: 'SAMPLE ONE',
    abaHolderName: 'Sample One',
    dob: '1990-01-01',
    idExpiry: '2027-01-12',
    phoneOwnDeclared: true,
  };
  const valid = {
    profile,
    documents: listDocuments([1, 2, 3, 4, 5, 6]),
    amountUsd: 23,
    creditLimitUsd: 50,
  };

  test.each([
    [null, {}],
    ['profile_missing', { profile: null, documents: [] }],
    ['under_age', { profile: { ...profile, dob: '2010-01-01', idExpiry: TODAY } }],
    ['id_expired', { profile: { ...profile, idExpiry: TODAY }, documents: [] }],
    ['documents_missing', { documents: [], profile: { ...profile, abaHolderName: 'OTHER' } }],
    ['name_mismatch', { profile: { ...profile, abaHolderName: 'OTHER', phoneOwnDeclared: false } }],
    ['phone_not_declared', { profile: { ...profile, phoneOwnDeclared: false }, amountUsd: 51 }],
    ['amount_out_of_range', { amountUsd: 51 }],
    ['amount_out_of_range', { amountUsd: 19 }],
  ])('the first problem is %s', (expected, overrides) => {
    expect(findSubmissionProblem({ ...valid, ...overrides }, TODAY)).toBe(expected);
  });
});
