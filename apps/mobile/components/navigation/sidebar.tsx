import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '@/components/brand/brand-mark';
import { colors, spacing } from '@/constants/theme';
import type { NavigationBarProps } from './destinations';
import { NavigationItems } from './navigation-items';

const SIDEBAR_WIDTH = 224;

export function Sidebar(props: NavigationBarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={[styles.sidebar, { width: SIDEBAR_WIDTH * fontScale, paddingBottom: insets.bottom }]}
    >
      <View style={[styles.brand, { paddingTop: insets.top + spacing.md }]}>
        <BrandMark />
      </View>
      <ScrollView>
        <View role="tablist" aria-label={t('navigation.menu')} style={styles.items}>
          <NavigationItems {...props} variant="sidebar" />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    maxWidth: '40%',
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
  brand: {
    padding: spacing.md,
    borderBottomWidth: 2,
    borderBottomColor: colors.gold,
    backgroundColor: colors.deepNavy,
  },
  items: { padding: spacing.sm },
});
