import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { fontAssets } from '@/constants/typography';

/** Resolves when rendering may start. A browser draws each text when its font arrives, so it need not wait. */
export async function loadFonts(): Promise<void> {
  const fontLoad = loadAsync(fontAssets);
  // In a browser this rejects after 12 seconds, although the downloads continue.
  if (Platform.OS === 'web') fontLoad.catch(() => undefined);
  else await fontLoad;
}
