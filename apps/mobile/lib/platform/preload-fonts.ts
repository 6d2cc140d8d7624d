import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { fontAssets } from '@/constants/typography';

// An entry point imports this first, so a browser downloads the fonts while it evaluates the other
// modules. Without a preload link, it requests them only when the entry script has ended.
if (Platform.OS === 'web') {
  for (const asset of Object.values(fontAssets)) {
    const link = document.createElement('link');
    link.rel = 'preload';
    link.as = 'font';
    // A font request always uses CORS, and would not reuse a preload that did not.
    link.crossOrigin = 'anonymous';
    link.href = Asset.fromModule(asset).uri;
    document.head.append(link);
  }
}
