import { Platform } from 'react-native';

const FRAME_TIMEOUT_MS = 3000;

function waitForNextFrame(): Promise<unknown> {
  return new Promise((resolve) => {
    document.querySelector('video')?.requestVideoFrameCallback(resolve);
    setTimeout(resolve, FRAME_TIMEOUT_MS);
  });
}

/**
 * In a browser, onCameraReady fires before any frame has arrived, and the first frame can be black.
 * After a timeout the capture goes ahead and reports its own error.
 */
export async function waitForCameraFrame(): Promise<void> {
  if (Platform.OS !== 'web') return;
  await waitForNextFrame();
  await waitForNextFrame();
}
