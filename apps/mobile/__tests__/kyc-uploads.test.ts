import type { DocumentSlot } from '@ponleu/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { ApiRefusal, NetworkError } from '@/lib/api/errors';
import { clearKycData } from '@/lib/kyc/clear-kyc-data';
import { addLocalPhoto } from '@/lib/kyc/local-photos';
import { runUploadQueue } from '@/lib/kyc/upload-queue';
import { getDraftStore } from '@/store/kyc-draft';
import { useSession } from '@/store/session';
import { fakeFiles } from './support/fake-file-system';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('./support/fake-file-system').fakeFileSystem,
);

const SELFIE: DocumentSlot = { kind: 'selfie', monthCovered: null };
const uploadDocument = jest.fn();
let userId: string;

function signIn(id: string) {
  useSession.setState({ user: { id, role: 'borrower', phone: '+85512300001' } });
}

function addPhoto(base64 = 'first', isKeptAfterUpload = true) {
  addLocalPhoto(userId, base64, { slot: SELFIE, isKeptAfterUpload });
}

function listPhotos() {
  return getDraftStore(userId).getState().photos;
}

async function drainQueue() {
  const api = { uploadDocument, callRoute: jest.fn(), downloadFile: jest.fn() };
  await Promise.all([
    runUploadQueue({ api, queryClient: new QueryClient(), userId }),
    jest.runAllTimersAsync(),
  ]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  fakeFiles.clear();
  uploadDocument.mockReset();
  userId = randomUUID();
  signIn(userId);
  getDraftStore(userId);
  await jest.runAllTimersAsync();
});

afterEach(() => jest.useRealTimers());

describe('retries', () => {
  test.each([
    new NetworkError(),
    new ApiRefusal(503, { code: 'database_unavailable', message: 'Later' }),
  ])('%s is retried three times', async (error) => {
    uploadDocument.mockRejectedValue(error);
    addPhoto();
    await drainQueue();
    expect(uploadDocument).toHaveBeenCalledTimes(4);
    expect(listPhotos()).toMatchObject([{ status: 'failed' }]);
  });

  test('a retry that succeeds marks the photo as sent', async () => {
    uploadDocument.mockRejectedValueOnce(new NetworkError());
    addPhoto();
    await drainQueue();
    expect(listPhotos()).toMatchObject([{ status: 'sent' }]);
  });

  test("a refusal is not retried, and keeps the server's message", async () => {
    uploadDocument.mockRejectedValue(
      new ApiRefusal(429, { code: 'upload_limit', message: 'Tomorrow' }),
    );
    addPhoto();
    await drainQueue();
    expect(uploadDocument).toHaveBeenCalledTimes(1);
    expect(listPhotos()).toMatchObject([{ status: 'failed', refusalMessage: 'Tomorrow' }]);
  });

  test('a lost signal leaves the photo queued', async () => {
    uploadDocument.mockImplementation(async () => {
      onlineManager.setOnline(false);
      throw new NetworkError();
    });
    addPhoto();
    await drainQueue();
    expect(listPhotos()).toMatchObject([{ status: 'queued' }]);
  });

  test("a photo is never sent under the next user's session", async () => {
    uploadDocument.mockImplementation(async () => {
      signIn(randomUUID());
      throw new NetworkError();
    });
    addPhoto();
    await drainQueue();
    expect(uploadDocument).toHaveBeenCalledTimes(1);
  });

  test('a photo that is retaken during its upload is followed by the new one', async () => {
    const sentContents: unknown[] = [];
    uploadDocument.mockImplementation(async (_slot, uri: string) => {
      if (sentContents.push(fakeFiles.get(uri)) === 1) addPhoto('second');
    });
    addPhoto();
    await drainQueue();
    expect(sentContents).toEqual(['first', 'second']);
    expect([...fakeFiles.values()]).toEqual(['second']);
  });

  test('a requested retake whose reply was lost is not shown as failed', async () => {
    uploadDocument
      .mockRejectedValueOnce(new NetworkError())
      .mockRejectedValueOnce(new ApiRefusal(409, { code: 'profile_locked', message: 'Locked' }));
    addPhoto('first', false);
    await drainQueue();
    expect(listPhotos()).toEqual([]);
  });
});

describe('local copies', () => {
  test('a photo is saved outside the cache, which the system may clear', () => {
    addPhoto();
    expect([...fakeFiles.keys()]).toEqual([
      expect.stringContaining(`file:///documents/kyc-photos/${userId}/`),
    ]);
  });

  test('an unsent photo is restored after a restart', async () => {
    addPhoto();
    await jest.isolateModulesAsync(async () => {
      jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
      const restartedStore = jest.requireActual('@/store/kyc-draft').getDraftStore(userId);
      expect(restartedStore.getState().photos).toEqual([]);
      await jest.runAllTimersAsync();
      expect(restartedStore.getState().photos).toEqual(listPhotos());
    });
  });

  test('a queued photo whose file is gone frees its slot', async () => {
    addPhoto();
    fakeFiles.clear();
    await drainQueue();
    expect(listPhotos()).toEqual([]);
  });

  test('a requested retake is erased once it is sent', async () => {
    addPhoto('first', false);
    await drainQueue();
    expect(fakeFiles.size).toBe(0);
  });

  test('clearing during an upload leaves no draft, photo or camera file', async () => {
    fakeFiles.set('file:///cache/Camera/capture.jpg', 'original');
    fakeFiles.set('file:///cache/ImageManipulator/resized.jpg', 'resized');
    uploadDocument.mockImplementation(() => clearKycData(userId));
    addPhoto();
    await drainQueue();
    expect([...fakeFiles.keys(), ...(await AsyncStorage.getAllKeys())]).toEqual([]);
  });

  test('an unreadable draft starts empty', async () => {
    await AsyncStorage.setItem('kyc-draft:damaged', '{');
    const store = getDraftStore('damaged');
    await jest.runAllTimersAsync();
    expect(store.getState()).toMatchObject({ isHydrated: true, photos: [] });
  });
});
