import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

export async function copyText(text: string): Promise<void> {
  if (Platform.OS === 'web') await navigator.clipboard.writeText(text);
  else Clipboard.setString(text);
}
