import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { colors, spacing, type Space } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: Space | 'none';
  align?: FlexStyle['alignItems'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
}

export function Column({ gap = 'md', align, fill, style, ...props }: ColumnProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[styles.row, { justifyContent: justify }, wrap && styles.wrap, style]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
});
