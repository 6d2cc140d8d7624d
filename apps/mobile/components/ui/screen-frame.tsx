import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { OfflineStrip } from './offline-strip';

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
    // Android is edge to edge and does not resize for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <OfflineStrip />
      <View style={styles.body}>{children}</View>
      <View style={[Boolean(footer) && styles.footer, { paddingBottom: bottomInset }]}>
        {footer && <View style={styles.footerContent}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.canvas },
  statusBar: { backgroundColor: colors.navy },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerContent: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
