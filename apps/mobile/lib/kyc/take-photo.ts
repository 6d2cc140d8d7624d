import type { DocumentKind } from '@ponleu/rules';
import type { CameraView } from 'expo-camera';
import { waitForCameraFrame } from '@/lib/platform/camera-frame';
import { photoFiles } from '@/lib/platform/photo-files';
import { compressPhoto } from './compress-photo';

/** Returns an upright, compressed JPEG in base64, and leaves no file behind. */
export async function takePhoto(camera: CameraView, kind: DocumentKind): Promise<string> {
  await waitForCameraFrame();
  try {
    const { uri } = await camera.takePictureAsync({ quality: 0.9 });
    return await compressPhoto(uri, kind);
  } finally {
    photoFiles.clearCaptureCache();
  }
}
