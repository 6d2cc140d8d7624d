import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing, tones } from '@/constants/theme';
import type { Destination } from './destinations';

const MAX_BADGE_COUNT = 9;

interface NavigationItemProps {
  destination: Destination;
  isSelected: boolean;
  variant: 'tab' | 'sidebar';
}

export function NavigationItem({
  destination,
  isSelected,
  variant,
}: NavigationItemProps): ReactNode {
  const { t } = useTranslation();
  const { routeName, labelKey, icon, badgeCount = 0 } = destination;
  const label = t(`navigation.destinations.${labelKey}`);
  const isTab = variant === 'tab';
  const openDestination = (): void => {
    void selectionAsync();
    router.navigate(`/${routeName}`);
  };
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? t('navigation.unread', { label, unreadCount: badgeCount }) : label
      }
      onPress={openDestination}
      style={[styles[variant], isSelected && !isTab && styles.selected]}
    >
      <View style={isTab && [styles.tabIcon, isSelected && styles.selected]}>
        <Icon name={icon} color={isSelected ? colors.navy : colors.textMuted} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="badge" color="onDark" numberOfLines={1}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant={isTab ? 'badge' : 'label'} color={isSelected ? 'navy' : 'muted'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 2, paddingVertical: spacing.xs },
  tabIcon: { paddingHorizontal: 14, paddingVertical: spacing.xs, borderRadius: radii.control },
  sidebar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: tones.info.background },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: tones.danger.text,
  },
});
