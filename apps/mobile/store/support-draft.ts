import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { cacheStorage } from '@/lib/platform/storage';

/** The unsent text of the Support form, by user ID. It survives navigation and a restart. */
export const useSupportDrafts = create<Record<string, string | undefined>>()(
  persist(() => ({}), {
    name: 'ponleu.support-drafts',
    storage: createJSONStorage(() => cacheStorage),
  }),
);

export function saveSupportDraft(userId: string, message: string): void {
  useSupportDrafts.setState({ [userId]: message });
}

export function clearSupportDraft(userId: string): void {
  useSupportDrafts.setState({ [userId]: undefined });
}
