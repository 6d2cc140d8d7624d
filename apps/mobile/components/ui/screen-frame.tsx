import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { KeyboardAvoider } from './keyboard-avoider';
import { OfflineStrip } from './offline-strip';
import { PageColumn } from './page-column';

/** Keeps a screen clear of the system bars and the keyboard. Screen and ListScreen build on it. */
export function ScreenFrame({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const hasBottomTabs = useContext(BottomTabBarHeightContext) !== undefined && !isWide;
  const bottomInset = hasBottomTabs ? 0 : insets.bottom;
  return (
    <KeyboardAvoider style={styles.frame}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <OfflineStrip />
      <View style={styles.body}>{children}</View>
      <View style={[Boolean(footer) && styles.footer, { paddingBottom: bottomInset }]}>
        {footer && <PageColumn style={styles.footerContent}>{footer}</PageColumn>}
      </View>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.canvas },
  statusBar: { backgroundColor: colors.navy },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.sm },
});
