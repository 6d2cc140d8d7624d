import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button in place of the navigator, until the returned function is called. */
export function interceptBackButton(onPress: () => void): () => void {
  // BackHandler does nothing on iOS, and logs an error in a browser.
  if (Platform.OS === 'web') return () => undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
