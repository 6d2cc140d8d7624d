import type { Language } from '@ponleu/contract';
import { Platform } from 'react-native';

/** A browser's screen reader and line breaking depend on the page's language. */
export function setPageMetadata(title: string, language: Language): void {
  if (Platform.OS !== 'web') return;
  document.title = title;
  document.documentElement.lang = language;
}
