import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
import type { NavigationBarProps } from './destinations';
import { NavigationItem } from './navigation-item';

/** Each tab is as wide as its label. With large text the tabs wrap, so no label is truncated. */
export function BottomBar({ destinations, selectedRouteName }: NavigationBarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      aria-label={t('navigation.menu')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {destinations.map((destination) => (
        <NavigationItem
          key={destination.routeName}
          variant="tab"
          destination={destination}
          isSelected={destination.routeName === selectedRouteName}
        />
      ))}
    </View>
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
