import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii, sizes } from '@/constants/theme';

const THUMB_SIZE = 28;
const RAIL_HEIGHT = 6;
const SNAP_DURATION_MS = 120;
/** A drag must move this far sideways, so that a vertical one scrolls the page. */
const DRAG_THRESHOLD = 4;

interface SliderTrackProps {
  /** From 0 to stepCount. */
  stepIndex: number;
  stepCount: number;
  /** Must keep its identity between renders, or each step rebuilds the gesture. */
  onStepChange: (stepIndex: number) => void;
}

interface AnimatedTrackProps extends Omit<SliderTrackProps, 'stepIndex'> {
  stepIndex: SharedValue<number>;
}

const AnimatedTrack = memo(function AnimatedTrack({
  stepIndex,
  stepCount,
  onStepChange,
}: AnimatedTrackProps): ReactNode {
  const [travelWidth, setTravelWidth] = useState(0);
  const dragOffset = useSharedValue<number | null>(null);

  const gesture = useMemo(() => {
    const getOffset = (touchX: number): number => {
      'worklet';
      return clamp(touchX - THUMB_SIZE / 2, 0, travelWidth);
    };
    const getStepIndex = (offset: number): number => {
      'worklet';
      return Math.round((offset / travelWidth) * stepCount);
    };
    const pan = Gesture.Pan()
      .withTestId('slider-pan')
      .enabled(travelWidth > 0)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => {
        const previousOffset = dragOffset.get();
        const offset = getOffset(x);
        dragOffset.set(offset);
        if (previousOffset === null || getStepIndex(previousOffset) !== getStepIndex(offset))
          scheduleOnRN(onStepChange, getStepIndex(offset));
      })
      .onFinalize(() => dragOffset.set(null));
    const tap = Gesture.Tap()
      .withTestId('slider-tap')
      .enabled(travelWidth > 0)
      .maxDistance(THUMB_SIZE / 2)
      .onStart(({ x }) => scheduleOnRN(onStepChange, getStepIndex(getOffset(x))));
    return Gesture.Race(pan, tap);
  }, [dragOffset, onStepChange, stepCount, travelWidth]);

  const thumbOffset = useDerivedValue(() => {
    const stepOffset = (stepIndex.get() / stepCount) * travelWidth;
    return dragOffset.get() ?? withTiming(stepOffset, { duration: SNAP_DURATION_MS });
  });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="slider-track"
        collapsable={false}
        style={styles.touchArea}
        onLayout={({ nativeEvent }) =>
          setTravelWidth(Math.max(0, nativeEvent.layout.width - THUMB_SIZE))
        }
      >
        <View style={styles.rail}>
          <Animated.View style={[styles.fill, offsetStyle]} />
        </View>
        <Animated.View style={[styles.thumb, offsetStyle]} />
      </View>
    </GestureDetector>
  );
});

/** The thumb moves on the UI thread. The step is a shared value, so a new one renders no view. */
export function SliderTrack({ stepIndex, ...props }: SliderTrackProps): ReactNode {
  const sharedStepIndex = useSharedValue(stepIndex);
  useEffect(() => sharedStepIndex.set(stepIndex), [sharedStepIndex, stepIndex]);
  return <AnimatedTrack {...props} stepIndex={sharedStepIndex} />;
}

const styles = StyleSheet.create({
  touchArea: { height: sizes.touchTarget, justifyContent: 'center', cursor: 'pointer' },
  rail: {
    height: RAIL_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  // It slides in from the left: a transform, unlike a width, needs no layout pass.
  fill: {
    width: '100%',
    height: RAIL_HEIGHT,
    left: '-100%',
    marginLeft: THUMB_SIZE / 2,
    backgroundColor: colors.gold,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.gold,
    backgroundColor: colors.card,
  },
});
