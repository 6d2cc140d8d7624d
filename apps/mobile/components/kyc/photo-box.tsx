import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '@/constants/theme';

/** An upright phone sensor's, so that the viewfinder shows all that is captured. */
const ASPECT_RATIO = 3 / 4;
/** The header, the line of advice and the footer. */
const RESERVED_HEIGHT = 240;
const MIN_HEIGHT = 300;

/** Holds the viewfinder or a photo, as large as fits the screen without scrolling. */
export function PhotoBox({ children }: { children: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const maxWidth = Math.max(MIN_HEIGHT, height - top - bottom - RESERVED_HEIGHT) * ASPECT_RATIO;
  return (
    <View style={[styles.column, { maxWidth }]}>
      <View style={styles.box}>{children}</View>
    </View>
  );
}

export function PhotoView({ uri, label }: { uri: string; label: string }): ReactNode {
  return (
    <PhotoBox>
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </PhotoBox>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center' },
  box: {
    aspectRatio: ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.deepNavy,
  },
});
