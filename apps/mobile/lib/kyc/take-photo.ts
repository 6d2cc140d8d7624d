import type { DocumentKind } from '@ponleu/rules';
import type { CameraView } from 'expo-camera';
import { photoFiles } from '@/lib/platform/photo-files';
import { compressPhoto } from './compress-photo';
import { runWithRetries } from './run-with-retries';

// A browser reports the camera as ready before its first frame has arrived.
const NOT_READY_DELAYS_MS = [200, 400, 800, 1600];

function isCameraNotReady(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_CAMERA_NOT_READY';
}

/** Returns an upright, compressed JPEG in base64, and leaves no file behind. */
export async function takePhoto(camera: CameraView, kind: DocumentKind): Promise<string> {
  try {
    const { uri } = await runWithRetries(
      () => camera.takePictureAsync({ quality: 0.9 }),
      NOT_READY_DELAYS_MS,
      isCameraNotReady,
    );
    return await compressPhoto(uri, kind);
  } finally {
    photoFiles.clearCaptureCache();
  }
}
