import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { fontAssets } from '@/constants/typography';

/** A browser must download the icon font, which outweighs all the others, so text does not wait for it. */
export async function loadFonts(): Promise<void> {
  if (Platform.OS !== 'web') return loadAsync({ ...fontAssets, ...MaterialIcons.font });
  await loadAsync(fontAssets);
  // This rejects after 12 seconds, but the download continues and the icons then appear.
  loadAsync(MaterialIcons.font).catch(() => undefined);
}
