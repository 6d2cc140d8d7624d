import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
import type { NavigationBarProps } from './destinations';
import { NavigationItems } from './navigation-items';

/** No label is truncated. With large text the tabs wrap in two groups, so that the rows are even. */
export function BottomBar({ destinations, selectedRouteName }: NavigationBarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const splitIndex = Math.ceil(destinations.length / 2);
  const groups = [destinations.slice(0, splitIndex), destinations.slice(splitIndex)];

  return (
    <View
      role="tablist"
      aria-label={t('navigation.menu')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {groups.map((group, index) => (
        <View key={index} style={[styles.group, { flexGrow: group.length }]}>
          <NavigationItems
            variant="tab"
            destinations={group}
            selectedRouteName={selectedRouteName}
          />
        </View>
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
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    maxWidth: '100%',
  },
});
