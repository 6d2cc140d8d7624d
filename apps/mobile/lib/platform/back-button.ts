import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button in place of the navigator, until the returned function is called. */
export function interceptBackButton(onPress: () => void): () => void {
  if (Platform.OS !== 'android') return () => undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
