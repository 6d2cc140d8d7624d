import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardAvoider } from '@/components/ui/keyboard-avoider';

const WINDOW_HEIGHT = 800;
const SYSTEM_BARS_HEIGHT = 72;
const KEYBOARD_HEIGHT = 300;

function emitKeyboardEvents(change: 'Show' | 'Hide', screenY: number) {
  const event = { endCoordinates: { screenY } };
  return act(async () => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${change}`, event);
    DeviceEventEmitter.emit(`keyboardDid${change}`, event);
  });
}

beforeEach(async () => {
  render(<KeyboardAvoider testID="frame" />);
  fireEvent(screen.getByTestId('frame'), 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } },
  });
  await emitKeyboardEvents('Show', WINDOW_HEIGHT - KEYBOARD_HEIGHT);
});

test('an open keyboard adds its height as padding', () => {
  expect(screen.getByTestId('frame')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('a closed keyboard leaves no padding', async () => {
  await emitKeyboardEvents('Hide', WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT);

  expect(screen.getByTestId('frame')).toHaveStyle({ paddingBottom: 0 });
});
