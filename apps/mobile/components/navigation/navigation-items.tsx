import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing, tones } from '@/constants/theme';
import type { Destination, NavigationBarProps } from './destinations';

const MAX_BADGE_COUNT = 9;
const TAB_HIT_SLOP = { left: spacing.sm, right: spacing.sm };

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
      hitSlop={isTab ? TAB_HIT_SLOP : undefined}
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

export function NavigationItems({
  destinations,
  selectedRouteName,
  variant,
}: NavigationBarProps & Pick<NavigationItemProps, 'variant'>): ReactNode {
  return destinations.map((destination) => (
    <NavigationItem
      key={destination.routeName}
      variant={variant}
      destination={destination}
      isSelected={destination.routeName === selectedRouteName}
    />
  ));
}

const styles = StyleSheet.create({
  // No flexGrow: on a phone, it would stretch the tab's group to a whole row.
  tab: {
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
