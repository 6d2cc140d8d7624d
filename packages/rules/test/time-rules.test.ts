import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  countDaysBetween,
  findContactBlock,
  getApplicationStatus,
  getCambodiaDate,
  getDecisionDeadline,
  getWeekStart,
} from '../src';

const parseLocalTime = (text) => new Date(`${text}+07:00`);

test.each([
  ['2027-01-08T16:59:59.999Z', '2027-01-08'],
  ['2027-01-08T17:00:00.000Z', '2027-01-09'],
])('%s is on %s in Cambodia', (instant, expected) => {
  expect(getCambodiaDate(new Date(instant))).toBe(expected);
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayCount) => {
      expect(countDaysBetween('2027-01-08', addDays('2027-01-08', dayCount))).toBe(dayCount);
    }),
  );
});

test('a week runs from Monday to Sunday', () => {
  expect(['2027-01-10', '2027-01-11'].map(getWeekStart)).toEqual(['2027-01-04', '2027-01-11']);
});

test.each([
  ['a Tuesday', '2027-01-12T09:30', [], '2027-01-13T09:30'],
  ['a Friday', '2027-01-08T15:00', [], '2027-01-11T15:00'],
  ['a Saturday', '2027-01-09T11:00', [], '2027-01-12T00:00'],
  ['a Friday before a holiday Monday', '2027-03-05T15:00', ['2027-03-08'], '2027-03-09T15:00'],
])('the decision deadline of %s', (_name, submittedAt, holidays, expected) => {
  expect(getDecisionDeadline(parseLocalTime(submittedAt), new Set(holidays))).toEqual(
    parseLocalTime(expected),
  );
});

test.each([
  ['2027-01-18T09:59:59.999', 'approved'],
  ['2027-01-18T10:00:00.000', 'expired'],
])('at %s an offer from 11 January at 10:00 is %s', (now, expected) => {
  const application = { status: 'approved', decidedAt: parseLocalTime('2027-01-11T10:00') };
  expect(getApplicationStatus(application, parseLocalTime(now))).toBe(expected);
});

test.each(['08:00:00', '17:59:59.999'])('a third contact is allowed at %s', (time) => {
  expect(findContactBlock(parseLocalTime(`2027-01-11T${time}`), 2)).toBeNull();
});

test.each([
  ['07:59:59', 0, 'outside_contact_hours', '2027-01-11T08:00'],
  ['18:00:00', 0, 'outside_contact_hours', '2027-01-12T08:00'],
  ['12:00:00', 3, 'contact_limit', '2027-01-12T08:00'],
])('contact at %s after %i others is blocked by %s', (time, count, reason, allowedAt) => {
  expect(findContactBlock(parseLocalTime(`2027-01-11T${time}`), count)).toEqual({
    reason,
    allowedAt: parseLocalTime(allowedAt),
  });
});
