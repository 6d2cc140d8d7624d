import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 360;
const LARGE_FONT_SCALE = 1.5;
const NARROW_SCREEN_LARGE_FONT_SCALE = 1.25;

/** True when the phone's font scale leaves too little room for the standard layouts. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const threshold = width < NARROW_SCREEN_WIDTH ? NARROW_SCREEN_LARGE_FONT_SCALE : LARGE_FONT_SCALE;
  return fontScale >= threshold;
}
