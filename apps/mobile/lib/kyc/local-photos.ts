import { isSameSlot } from '@ponleu/rules';
import { randomUUID } from 'expo-crypto';
import { photoFiles } from '@/lib/platform/photo-files';
import { getDraftStore, type LocalPhoto } from '@/store/kyc-draft';

function listLocalPhotos(userId: string): LocalPhoto[] {
  return getDraftStore(userId).getState().photos;
}

export function findQueuedPhoto(userId: string): LocalPhoto | undefined {
  return listLocalPhotos(userId).find((photo) => photo.status === 'queued');
}

/** False once the photo has been retaken, or its draft has been cleared. */
export function hasLocalPhoto(userId: string, photoId: string): boolean {
  return listLocalPhotos(userId).some((photo) => photo.id === photoId);
}

export function updateLocalPhoto(
  userId: string,
  photoId: string,
  patch: Partial<LocalPhoto>,
): void {
  const photos = listLocalPhotos(userId).map((photo) =>
    photo.id === photoId ? { ...photo, ...patch } : photo,
  );
  getDraftStore(userId).setState({ photos });
}

export function removeLocalPhoto(userId: string, photoId: string): void {
  const photos = listLocalPhotos(userId).filter((photo) => photo.id !== photoId);
  getDraftStore(userId).setState({ photos });
  photoFiles.deletePhoto(userId, photoId);
}

export function removeSentPhotos(userId: string): void {
  for (const photo of listLocalPhotos(userId)) {
    if (photo.status === 'sent') removeLocalPhoto(userId, photo.id);
  }
}

/** Saves a photo in place of its slot's previous one, and queues it. Throws when storage is full. */
export function addLocalPhoto(
  userId: string,
  base64: string,
  details: Pick<LocalPhoto, 'slot' | 'isKeptAfterUpload'>,
): void {
  const photo: LocalPhoto = { ...details, id: randomUUID(), status: 'queued' };
  photoFiles.savePhoto(userId, photo.id, base64);
  const previous = listLocalPhotos(userId).find(({ slot }) => isSameSlot(slot, photo.slot));
  if (previous) removeLocalPhoto(userId, previous.id);
  getDraftStore(userId).setState({ photos: [...listLocalPhotos(userId), photo] });
}
