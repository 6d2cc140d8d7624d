import { photoFiles } from '@/lib/platform/photo-files';
import { clearDraft } from '@/store/kyc-draft';

/** Erases a borrower's draft, upload queue and photos from this device. */
export async function clearKycData(userId: string): Promise<void> {
  try {
    await clearDraft(userId);
  } finally {
    photoFiles.deleteUserPhotos(userId);
    photoFiles.clearCaptureCache();
  }
}
