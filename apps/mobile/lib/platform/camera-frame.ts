import { Platform } from 'react-native';

const FRAME_TIMEOUT_MS = 5000;

/**
 * In a browser, onCameraReady fires before the first frame, and a capture in between throws or is
 * black. After the timeout the capture goes ahead and reports its own error.
 */
export async function waitForCameraFrame(): Promise<void> {
  if (Platform.OS !== 'web') return;
  await new Promise((resolve) => {
    document.querySelector('video')?.requestVideoFrameCallback(resolve);
    setTimeout(resolve, FRAME_TIMEOUT_MS);
  });
}
