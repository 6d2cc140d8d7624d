// Nothing in this directory imports @ponleu/rules, so a fault there cannot hide in both.

const DAY_MS = 86_400_000;
const FIRST_DATE = '2027-01-12';

/** Days count from FIRST_DATE. */
export function formatDay(day: number) {
  return new Date(Date.parse(FIRST_DATE) + day * DAY_MS).toISOString().slice(0, 10);
}

export function parseDay(date: string) {
  return (Date.parse(date) - Date.parse(FIRST_DATE)) / DAY_MS;
}

export function getLocalTime(instant: Date) {
  const elapsedMs = instant.getTime() - Date.parse(`${FIRST_DATE}T00:00:00+07:00`);
  return { day: Math.floor(elapsedMs / DAY_MS), hour: (instant.getUTCHours() + 7) % 24 };
}

export function formatAmount(cents: number) {
  return `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
}

export function parseAmount(decimal: string) {
  return Number(decimal.replace('.', ''));
}
