import { useState } from 'react';
import { useStore } from 'zustand';
import { getDraftStore, type KycDraft } from '@/store/kyc-draft';
import { useSession } from '@/store/session';

interface DraftHandle {
  userId: string;
  draft: KycDraft;
  updateDraft: (patch: Partial<KycDraft> | ((draft: KycDraft) => Partial<KycDraft>)) => void;
}

function requireUserId(): string {
  const { user } = useSession.getState();
  if (!user) throw new Error('useKycDraft was called with no signed-in user');
  return user.id;
}

export function useKycDraft(): DraftHandle {
  // Read once, because a screen can render again between a sign-out and its unmount.
  const [userId] = useState(requireUserId);
  const store = getDraftStore(userId);
  return { userId, draft: useStore(store), updateDraft: store.setState };
}
