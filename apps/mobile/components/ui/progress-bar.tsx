import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';

export function ProgressBar({
  percent,
  color = colors.teal,
  ...props
}: ViewProps & { percent: number; color?: string }): ReactNode {
  return (
    <View {...props} style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: spacing.sm, borderRadius: radii.pill },
});
