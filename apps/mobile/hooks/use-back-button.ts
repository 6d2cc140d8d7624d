import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { interceptBackButton } from '@/lib/platform/back-button';

/** Replaces the action of Android's back button while the calling screen has focus. */
export function useBackButton(onPress: () => void): void {
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? interceptBackButton(onPress) : undefined), [isFocused, onPress]);
}
