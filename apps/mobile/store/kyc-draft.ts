import type { DocumentSlot, EligibilityAnswers } from '@ponleu/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ProfileValues, WizardStep } from '@/lib/kyc/wizard-steps';

export interface LocalPhoto {
  id: string;
  slot: DocumentSlot;
  status: 'queued' | 'failed' | 'sent';
  /** The server's message, when it refused the upload. */
  refusalMessage?: string;
  /** False for a retake, since no submission follows that would erase the copy. */
  isKeptAfterUpload: boolean;
}

export interface KycDraft {
  isHydrated: boolean;
  eligibility: Partial<EligibilityAnswers>;
  /** Typed, and not yet saved to the server. */
  edits: Partial<ProfileValues>;
  step: WizardStep | null;
  /** At most one for each slot, in the order of capture. */
  photos: LocalPhoto[];
}

const EMPTY_DRAFT: KycDraft = {
  isHydrated: false,
  eligibility: {},
  edits: {},
  step: null,
  photos: [],
};

const storesByUserId = new Map<string, StoreApi<KycDraft>>();

function getStorageKey(userId: string): string {
  return `kyc-draft:${userId}`;
}

function createDraftStore(userId: string): StoreApi<KycDraft> {
  const store: StoreApi<KycDraft> = createStore<KycDraft>()(
    persist(() => EMPTY_DRAFT, {
      name: getStorageKey(userId),
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ eligibility, edits, step, photos }) => ({ eligibility, edits, step, photos }),
      // Also called when the stored draft cannot be read, which then starts empty.
      onRehydrateStorage: () => () => store.setState({ isHydrated: true }),
    }),
  );
  return store;
}

export function getDraftStore(userId: string): StoreApi<KycDraft> {
  const store = storesByUserId.get(userId) ?? createDraftStore(userId);
  storesByUserId.set(userId, store);
  return store;
}

export async function clearDraft(userId: string): Promise<void> {
  storesByUserId.get(userId)?.setState({ ...EMPTY_DRAFT, isHydrated: true });
  await AsyncStorage.removeItem(getStorageKey(userId));
}
