import { getRequiredSlots, isSameSlot, type DocumentSlot, type IsoDate } from '@ponleu/rules';
import type { LocalPhoto } from '@/store/kyc-draft';

export interface SlotState {
  slot: DocumentSlot;
  status: LocalPhoto['status'] | 'missing';
  /** Absent when only the server has the photo. */
  photo?: LocalPhoto;
}

export function getSlotKey({ kind, monthCovered }: DocumentSlot): string {
  return monthCovered ?? kind;
}

/** The ten required slots. Unsent photos count as filled, so the months do not shift as they arrive. */
export function listSlotStates(
  documents: readonly DocumentSlot[],
  photos: readonly LocalPhoto[],
  today: IsoDate,
): SlotState[] {
  const filled = [...documents, ...photos.map((photo) => photo.slot)];
  return getRequiredSlots(filled, today).map((slot) => {
    const photo = photos.find((candidate) => isSameSlot(candidate.slot, slot));
    if (photo) return { slot, status: photo.status, photo };
    const isStored = documents.some((document) => isSameSlot(document, slot));
    return { slot, status: isStored ? 'sent' : 'missing' };
  });
}
