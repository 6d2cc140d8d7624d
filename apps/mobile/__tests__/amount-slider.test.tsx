import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { AmountSlider } from '@/components/calculator/amount-slider';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

// The thumb is 28 wide, so step N of 6 is at x = 14 + 50 N.
const TRACK_WIDTH = 328;

function StatefulSlider({ initialUsd }: { initialUsd: number }) {
  const [amountUsd, setAmountUsd] = useState(initialUsd);
  return <AmountSlider amountUsd={amountUsd} maxUsd={50} onChange={setAmountUsd} />;
}

async function renderSlider(initialUsd = 20) {
  render(<StatefulSlider initialUsd={initialUsd} />);
  const layoutEvent = { nativeEvent: { layout: { width: TRACK_WIDTH } } };
  await act(async () => fireEvent(screen.getByTestId('slider-track'), 'layout', layoutEvent));
  return screen.getByRole('adjustable', { name: 'Amount to borrow' });
}

function dragThumb(positions: number[]) {
  const moves = positions.map((x) => ({ x }));
  const events = [{ state: State.BEGAN }, { state: State.ACTIVE }, ...moves, { state: State.END }];
  return act(async () => fireGestureHandler(getByGestureTestId('slider-pan'), events));
}

test('a drag selects the nearest step', async () => {
  const slider = await renderSlider();
  await dragThumb([60, 155]);
  expect(slider).toHaveAccessibilityValue({ now: 35, text: '$35.00' });
});

test.each([
  [900, 50],
  [-900, 20],
])('a drag to x=%i stops at %i dollars', async (x, expectedUsd) => {
  const slider = await renderSlider(35);
  await dragThumb([x]);
  expect(slider).toHaveAccessibilityValue({ now: expectedUsd });
});

test('a drag gives one haptic for each step and none within a step', async () => {
  await renderSlider();
  await dragThumb([55, 64, 75, 105, 114, 125]);
  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

test('a tap on the track selects the nearest step', async () => {
  const slider = await renderSlider();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('slider-tap'), [{ state: State.ACTIVE, x: 220 }]),
  );
  expect(slider).toHaveAccessibilityValue({ now: 40 });
});

test.each([
  ['$5.00 more', 40],
  ['$5.00 less', 30],
])('the button "%s" moves one step', async (name, expectedUsd) => {
  const slider = await renderSlider(35);
  await userEvent.press(screen.getByRole('button', { name }));
  expect(slider).toHaveAccessibilityValue({ now: expectedUsd });
});

test.each([
  ['increment', 40],
  ['decrement', 30],
])('the screen-reader action %s moves one step', async (actionName, expectedUsd) => {
  const slider = await renderSlider(35);
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  expect(slider).toHaveAccessibilityValue({ now: expectedUsd });
});

test('an increment at the limit has no effect', async () => {
  const slider = await renderSlider(50);
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider).toHaveAccessibilityValue({ now: 50 });
  expect(selectionAsync).not.toHaveBeenCalled();
});
