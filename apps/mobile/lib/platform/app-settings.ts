import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

/** Returns false in a browser, where a page cannot open its own site settings. */
export async function openAppSettings(): Promise<boolean> {
  if (Platform.OS === 'web') return false;
  await openSettings();
  return true;
}
