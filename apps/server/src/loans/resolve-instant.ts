import { getCambodiaDate, getStartOfDay } from '@ponleu/rules';

const CAMBODIA_OFFSET = '+07:00';

/**
 * Converts a dateOrTimestampField to an instant. A bare date becomes its first instant that is not
 * before `earliest`, so the date of signing is a valid date of disbursement.
 */
export function resolveInstant(text: string, earliest?: Date): Date {
  if (text.includes('T'))
    return new Date(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : text + CAMBODIA_OFFSET);
  return earliest && getCambodiaDate(earliest) === text ? earliest : getStartOfDay(text);
}
