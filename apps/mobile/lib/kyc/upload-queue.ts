import { onlineManager, type QueryClient } from '@tanstack/react-query';
import type { Api } from '@/lib/api/api';
import { isClientError, isRefusal } from '@/lib/api/errors';
import { photoFiles } from '@/lib/platform/photo-files';
import type { LocalPhoto } from '@/store/kyc-draft';
import { useSession } from '@/store/session';
import { useUploadProgress } from '@/store/upload-progress';
import { findQueuedPhoto, hasLocalPhoto, removeLocalPhoto, updateLocalPhoto } from './local-photos';
import { runWithRetries } from './run-with-retries';

const RETRY_DELAYS_MS = [1000, 2000, 4000];

interface UploadContext {
  api: Api;
  queryClient: QueryClient;
  userId: string;
}

type UploadOutcome =
  | { status: 'sent' | 'paused' | 'obsolete' }
  | { status: 'failed'; refusalMessage: string | undefined };

const activeUserIds = new Set<string>();

/** The API client signs as whoever is signed in, who may no longer be the photo's owner. */
function canUpload(userId: string): boolean {
  return onlineManager.isOnline() && useSession.getState().user?.id === userId;
}

async function attemptUpload(
  { api, userId }: UploadContext,
  photo: LocalPhoto,
): Promise<UploadOutcome> {
  if (!canUpload(userId)) return { status: 'paused' };
  const uri = photoFiles.findPhotoUri(userId, photo.id);
  if (uri === null) return { status: 'obsolete' };
  const reportProgress = (fraction: number): void =>
    useUploadProgress.setState({ photoId: photo.id, fraction });
  reportProgress(0);
  await api.uploadDocument(photo.slot, uri, reportProgress);
  return { status: 'sent' };
}

async function uploadPhoto(context: UploadContext, photo: LocalPhoto): Promise<UploadOutcome> {
  try {
    return await runWithRetries(
      () => attemptUpload(context, photo),
      RETRY_DELAYS_MS,
      (error) => !isClientError(error),
    );
  } catch (error) {
    // Also the answer to a retake whose earlier attempt arrived and lost its reply.
    if (isRefusal(error, 'profile_locked')) return { status: 'obsolete' };
    if (!canUpload(context.userId)) return { status: 'paused' };
    return {
      status: 'failed',
      refusalMessage: isClientError(error) ? error.body.message : undefined,
    };
  }
}

function recordOutcome(
  { queryClient, userId }: UploadContext,
  photo: LocalPhoto,
  outcome: UploadOutcome,
): void {
  if (outcome.status === 'paused' || !hasLocalPhoto(userId, photo.id)) return;
  if (outcome.status === 'failed') return updateLocalPhoto(userId, photo.id, outcome);
  if (outcome.status === 'sent' && photo.isKeptAfterUpload)
    updateLocalPhoto(userId, photo.id, { status: 'sent' });
  else removeLocalPhoto(userId, photo.id);
  void queryClient.invalidateQueries();
}

/** Sends the queued photos one at a time, since parallel uploads time out on a weak signal. */
export async function runUploadQueue(context: UploadContext): Promise<void> {
  const { userId } = context;
  if (activeUserIds.has(userId)) return;
  activeUserIds.add(userId);
  try {
    for (
      let photo = findQueuedPhoto(userId);
      photo && canUpload(userId);
      photo = findQueuedPhoto(userId)
    ) {
      recordOutcome(context, photo, await uploadPhoto(context, photo));
    }
  } finally {
    activeUserIds.delete(userId);
    useUploadProgress.setState({ photoId: null });
  }
}
