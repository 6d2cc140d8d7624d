import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing, tones } from '@/constants/theme';
import type { Destination, NavigationBarProps } from './destinations';

const MAX_BADGE_COUNT = 9;

interface NavigationItemProps {
  destination: Destination;
  isSelected: boolean;
  variant: 'tab' | 'sidebar';
}

function NavigationItem({ destination, isSelected, variant }: NavigationItemProps): ReactNode {
  const { t } = useTranslation();
  const { routeName, labelKey, icon, badgeCount = 0 } = destination;
  const isTab = variant === 'tab';
  const openDestination = (): void => {
    void selectionAsync();
    router.navigate(`/${routeName}`);
  };
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={openDestination}
      style={[styles[variant], isSelected && !isTab && styles.selected]}
    >
      <View style={isTab && [styles.tabIcon, isSelected && styles.selected]}>
        <Icon name={icon} color={isSelected ? colors.navy : colors.textMuted} />
      </View>
      <Text variant={isTab ? 'badge' : 'label'} color={isSelected ? 'navy' : 'muted'}>
        {t(`navigation.destinations.${labelKey}`)}
      </Text>
      {badgeCount > 0 && (
        <View
          role="img"
          aria-label={t('navigation.unread', { unreadCount: badgeCount })}
          style={[styles.badge, isTab && styles.tabBadge]}
        >
          <Text variant="badge" color="onDark">
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function NavigationList({
  destinations,
  selectedRouteName,
  variant,
  style,
}: NavigationBarProps &
  Pick<NavigationItemProps, 'variant'> &
  Pick<ViewProps, 'style'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" aria-label={t('navigation.menu')} style={style}>
      {destinations.map((destination) => (
        <NavigationItem
          key={destination.routeName}
          variant={variant}
          destination={destination}
          isSelected={destination.routeName === selectedRouteName}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  tabIcon: { paddingHorizontal: 12, paddingVertical: spacing.xs, borderRadius: radii.control },
  sidebar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: tones.info.background },
  tabBadge: { position: 'absolute', top: 0, left: '56%' },
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: tones.danger.text,
  },
});
