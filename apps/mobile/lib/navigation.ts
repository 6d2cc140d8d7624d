import { router } from 'expo-router';

/** A screen that was opened from a link has no history, so it leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
