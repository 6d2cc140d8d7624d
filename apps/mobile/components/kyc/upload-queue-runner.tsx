import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useApiQuery } from '@/hooks/use-api-query';
import { useIsOnline } from '@/hooks/use-is-online';
import { removeSentPhotos } from '@/lib/kyc/local-photos';
import { runUploadQueue } from '@/lib/kyc/upload-queue';
import { useServices } from '@/lib/services';
import { getDraftStore } from '@/store/kyc-draft';

/** Sends the borrower's queued photos whenever there is a connection, whichever screen is open. */
export function UploadQueueRunner({ userId }: { userId: string }): null {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    const sendQueuedPhotos = (): void => void runUploadQueue({ api, queryClient, userId });
    sendQueuedPhotos();
    return getDraftStore(userId).subscribe(sendQueuedPhotos);
  }, [api, queryClient, isOnline, userId]);

  // Submitting erases the copies too, but not when its reply is lost or another device submits.
  const isHydrated = useStore(getDraftStore(userId), (draft) => draft.isHydrated);
  const applicationId = useApiQuery('getHome', {}, { enabled: false }).data?.application?.id;
  useEffect(() => {
    if (isHydrated && applicationId !== undefined) removeSentPhotos(userId);
  }, [isHydrated, applicationId, userId]);
  return null;
}
