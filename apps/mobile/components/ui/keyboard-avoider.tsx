import { useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Pads its content above the keyboard. Android is edge to edge, so it does not resize the window. */
export function KeyboardAvoider(props: ViewProps): ReactNode {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  // Android's keyboardDidHide has a screenY that excludes the system bars, which would stay as padding.
  const isEnabled = Platform.OS !== 'android' || isKeyboardVisible;

  return <KeyboardAvoidingView {...props} behavior="padding" enabled={isEnabled} />;
}
