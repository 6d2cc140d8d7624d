import { getMonthStart, type IsoDate } from './calendar';

export const IDENTITY_DOCUMENT_KINDS = ['id_front', 'id_back', 'selfie', 'work_id'] as const;
export const DOCUMENT_KINDS = [...IDENTITY_DOCUMENT_KINDS, 'statement'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const STATEMENT_MONTH_COUNT = 6;

/** Allowed offsets of the newest statement month. Last month is preferred: it is complete. */
const NEWEST_MONTH_OFFSETS = [-1, 0, -2];

export interface DocumentSlot {
  kind: DocumentKind;
  /** The first day of the month, for statements only. */
  monthCovered: IsoDate | null;
}

export function isSameSlot(left: DocumentSlot, right: DocumentSlot): boolean {
  return left.kind === right.kind && left.monthCovered === right.monthCovered;
}

function listSlots(today: IsoDate, newestMonthOffset: number): DocumentSlot[] {
  const oldestMonthOffset = newestMonthOffset - STATEMENT_MONTH_COUNT + 1;
  return [
    ...IDENTITY_DOCUMENT_KINDS.map((kind) => ({ kind, monthCovered: null })),
    ...Array.from({ length: STATEMENT_MONTH_COUNT }, (_, index) => ({
      kind: 'statement' as const,
      monthCovered: getMonthStart(today, oldestMonthOffset + index),
    })),
  ];
}

function excludeFilled(slots: DocumentSlot[], filled: readonly DocumentSlot[]): DocumentSlot[] {
  return slots.filter((slot) => !filled.some((other) => isSameSlot(slot, other)));
}

/** The ten slots of an application, using the allowed months that need the fewest new photos. */
export function getRequiredSlots(filled: readonly DocumentSlot[], today: IsoDate): DocumentSlot[] {
  return NEWEST_MONTH_OFFSETS.map((offset) => listSlots(today, offset)).reduce((best, slots) =>
    excludeFilled(slots, filled).length < excludeFilled(best, filled).length ? slots : best,
  );
}

export function findMissingSlots(filled: readonly DocumentSlot[], today: IsoDate): DocumentSlot[] {
  return excludeFilled(getRequiredSlots(filled, today), filled);
}
