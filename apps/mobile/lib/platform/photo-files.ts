import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** A borrower's own copies of their photos. */
interface PhotoFiles {
  savePhoto(userId: string, photoId: string, base64: string): void;
  /** Null when the copy is gone. The URI is never persisted: an iOS update changes its prefix. */
  findPhotoUri(userId: string, photoId: string): string | null;
  deletePhoto(userId: string, photoId: string): void;
  deleteUserPhotos(userId: string): void;
  /** Deletes the files that the camera and the image manipulator write for each capture. */
  clearCaptureCache(): void;
}

const CAPTURE_CACHE_DIRECTORIES = ['Camera', 'ImageManipulator'];

export function buildJpegDataUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'kyc-photos', userId);
}

function getPhotoFile(userId: string, photoId: string): File {
  return new File(getUserDirectory(userId), `${photoId}.jpg`);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

const phonePhotoFiles: PhotoFiles = {
  savePhoto(userId, photoId, base64) {
    const file = getPhotoFile(userId, photoId);
    file.create({ intermediates: true });
    file.write(base64, { encoding: 'base64' });
  },
  findPhotoUri(userId, photoId) {
    const file = getPhotoFile(userId, photoId);
    return file.exists ? file.uri : null;
  },
  deletePhoto: (userId, photoId) => deleteIfExists(getPhotoFile(userId, photoId)),
  deleteUserPhotos: (userId) => deleteIfExists(getUserDirectory(userId)),
  clearCaptureCache() {
    for (const name of CAPTURE_CACHE_DIRECTORIES) deleteIfExists(new Directory(Paths.cache, name));
  },
};

function getStorageKey(userId: string, photoId = ''): string {
  return `kyc-photo:${userId}:${photoId}`;
}

// sessionStorage survives a reload and is erased with the tab, like the browser's sign-in.
const browserPhotoFiles: PhotoFiles = {
  savePhoto: (userId, photoId, base64) =>
    sessionStorage.setItem(getStorageKey(userId, photoId), buildJpegDataUri(base64)),
  findPhotoUri: (userId, photoId) => sessionStorage.getItem(getStorageKey(userId, photoId)),
  deletePhoto: (userId, photoId) => sessionStorage.removeItem(getStorageKey(userId, photoId)),
  deleteUserPhotos(userId) {
    for (const key of Object.keys(sessionStorage)) {
      if (key.startsWith(getStorageKey(userId))) sessionStorage.removeItem(key);
    }
  },
  // A browser keeps its captures in memory.
  clearCaptureCache: () => undefined,
};

export const photoFiles = Platform.OS === 'web' ? browserPhotoFiles : phonePhotoFiles;
