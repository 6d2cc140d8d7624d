import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const SWIPE_DISTANCE = 60;

interface Zoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  multiplyScale: (factor: number) => void;
}

/** Pinch to zoom and drag to pan within `size`. Unzoomed, a swipe calls `onSwipe` with -1 or 1. */
export function useZoom(
  { width, height }: { width: number; height: number },
  onSwipe: (step: number) => void,
): Zoom {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function changeTransform(factor: number, changeX: number, changeY: number): void {
    'worklet';
    const previous = transform.get();
    const scale = clamp(previous.scale * factor, 1, MAX_SCALE);
    const ratio = scale / previous.scale;
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    transform.set({
      scale,
      x: clamp(previous.x * ratio + changeX, -maxX, maxX),
      y: clamp(previous.y * ratio + changeY, -maxY, maxY),
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => changeTransform(scaleChange, 0, 0));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => changeTransform(1, changeX, changeY))
    .onEnd(({ translationX }, isSuccess) => {
      const isSwipe = transform.get().scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSuccess && isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const style = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan),
    style,
    multiplyScale: (factor) => changeTransform(factor, 0, 0),
  };
}
