import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearApplicationDrafts } from '@/lib/application/clear-drafts';
import { pdfPrinter } from '@/lib/platform/pdf-printer';
import { clearExportCache } from '@/lib/platform/save-csv';
import { clearHomeCache } from '@/lib/query/home-cache';
import { useSession } from '@/store/session';
import { clearSupportDraft } from '@/store/support-draft';

/** Holds the id of the one borrower who has data on this device. */
const OWNER_STORAGE_KEY = 'ponleu.data-owner';

async function clearBorrowerData(userId: string): Promise<void> {
  clearSupportDraft(userId);
  await Promise.all([clearHomeCache(userId), clearApplicationDrafts(userId)]);
  pdfPrinter.clearCache();
  await AsyncStorage.removeItem(OWNER_STORAGE_KEY);
}

async function setDataOwner(userId: string): Promise<void> {
  const previousId = await AsyncStorage.getItem(OWNER_STORAGE_KEY);
  if (previousId !== null && previousId !== userId) await clearBorrowerData(previousId);
  await AsyncStorage.setItem(OWNER_STORAGE_KEY, userId);
}

/**
 * Erases a user's stored data at sign-out or deletion. An expired session keeps a borrower's drafts
 * until another borrower signs in. Returns a function that unsubscribes.
 */
export function clearDataOnSessionChange(): () => void {
  return useSession.subscribe(({ user, endReason }, { user: previousUser }) => {
    if (user?.id === previousUser?.id) return;
    if (previousUser?.role === 'officer') clearExportCache();
    if (user?.role === 'borrower') {
      void setDataOwner(user.id);
    } else if (previousUser?.role === 'borrower') {
      if (endReason === 'expired') void clearHomeCache(previousUser.id);
      else void clearBorrowerData(previousUser.id);
    }
  });
}
