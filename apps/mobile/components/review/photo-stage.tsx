import { Image } from 'expo-image';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useZoom } from '@/hooks/use-zoom';

export interface PhotoStageHandle {
  multiplyScale: (factor: number) => void;
  rotatePhoto: () => void;
}

interface PhotoStageProps {
  ref: Ref<PhotoStageHandle>;
  uri: string;
  label: string;
  onSwipe: (step: number) => void;
}

/** One photo, with its zoom and rotation. */
export function PhotoStage({ ref, uri, label, onSwipe }: PhotoStageProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [degrees, setDegrees] = useState(0);
  const { gesture, style, multiplyScale } = useZoom({ width, height }, onSwipe);
  useImperativeHandle(ref, () => ({
    multiplyScale,
    rotatePhoto: () => setDegrees((degrees + 90) % 360),
  }));
  const imageSize = degrees % 180 === 0 ? { width, height } : { width: height, height: width };
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.canvas, style]}>
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={{ ...imageSize, transform: [{ rotate: `${degrees}deg` }] }}
          />
        </Animated.View>
        {/* Takes the pointer, so that a browser pans instead of dragging the image out. */}
        <View style={StyleSheet.absoluteFill} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  canvas: { alignItems: 'center', justifyContent: 'center' },
});
