import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes, spacing } from '@/constants/theme';

/** Applies the page gutter, and limits the line length on a wide screen. */
export function PageColumn({
  isFullWidth,
  style,
  ...props
}: ViewProps & { isFullWidth?: boolean }): ReactNode {
  return <View {...props} style={[styles.column, isFullWidth && styles.fullWidth, style]} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  fullWidth: { maxWidth: sizes.desktopWidth },
});
