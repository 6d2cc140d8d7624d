import { create } from 'zustand';

/** The upload in flight. It is separate from the draft, which is written to storage on each change. */
export const useUploadProgress = create<{ photoId: string | null; fraction: number }>(() => ({
  photoId: null,
  fraction: 0,
}));
