import { CONTACT_END_HOUR, CONTACT_START_HOUR, MAX_CONTACTS_PER_DAY } from '@ponleu/rules';

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** Placeholder values for the texts that state the conduct rules. */
export const CONTACT_RULE_VALUES = {
  start: formatHour(CONTACT_START_HOUR),
  end: formatHour(CONTACT_END_HOUR),
  limit: MAX_CONTACTS_PER_DAY,
};
