import { addDays, type IsoDate } from './calendar';
import { DAYS_FROM_SETTLED_TO_CLOSED, type LoanState } from './loan-state';
import type { Pricing } from './quote';

export const REMINDER_KINDS = ['due_soon', 'due_today', 'grace_ending'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

const REMINDER_LEAD_DAYS = 3;

function getReminderDays(dueDay: number, pricing: Pricing): Record<ReminderKind, number> {
  return {
    due_soon: dueDay - REMINDER_LEAD_DAYS,
    due_today: dueDay,
    grace_ending: dueDay + pricing.graceDays,
  };
}

/** The reminder for `state.asOf`, if any. An overdue loan gets none. */
export function findReminder(state: LoanState, pricing: Pricing): ReminderKind | null {
  if (state.status !== 'active') return null;
  const installment = state.installments.find(({ status }) => status !== 'paid');
  if (!installment) return null;
  const reminderDays = getReminderDays(installment.dueDay, pricing);
  return REMINDER_KINDS.find((kind) => reminderDays[kind] === state.day) ?? null;
}

/** The next date on which a status or an amount changes, or a reminder is due, with no new entry. */
export function findNextChangeDate(state: LoanState, pricing: Pricing): IsoDate | null {
  if (state.disbursedOn === null || state.status === 'closed') return null;
  if (state.settledOn !== null) return addDays(state.settledOn, DAYS_FROM_SETTLED_TO_CLOSED);
  const nextStatusDay = Math.min(
    ...state.installments
      .filter(({ status }) => status !== 'paid')
      .flatMap(({ dueDay }) => {
        const days = getReminderDays(dueDay, pricing);
        return [
          days.due_soon,
          days.due_today,
          dueDay + 1,
          days.grace_ending,
          days.grace_ending + 1,
        ];
      })
      .filter((day) => day > state.day),
  );
  const candidates = [];
  if (nextStatusDay !== Infinity) candidates.push(addDays(state.disbursedOn, nextStatusDay));
  if (state.payoffValidUntil !== null) candidates.push(addDays(state.payoffValidUntil, 1));
  return candidates.sort()[0] ?? null;
}
