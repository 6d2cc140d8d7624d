import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
import type { NavigationBarProps } from './destinations';
import { NavigationList } from './navigation-list';

/** Each tab is as wide as its label. With large text the tabs wrap, so no label is truncated. */
export function BottomBar(props: NavigationBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <NavigationList
      {...props}
      variant="tab"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
