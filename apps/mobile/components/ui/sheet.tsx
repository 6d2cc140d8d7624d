import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useIsWide } from '@/hooks/use-is-wide';
import { DiscardPrompt } from './discard-prompt';
import { IconButton } from './icon-button';
import { KeyboardAvoider } from './keyboard-avoider';
import { Column, Row } from './layout';
import { Text } from './text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Closing then asks before it discards what was typed. */
  isDirty?: boolean;
}

/**
 * A bottom sheet, or a dialog on a wide screen. It is open while it is mounted. A tap outside does
 * not close it, because that would discard typed text.
 */
export function Sheet({ title, onClose, children, footer, isDirty }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  // With large text, fixed bars and a keyboard or an error would fill a small screen.
  const hasFixedBars = !useIsLargeText();
  const [isPrompting, setIsPrompting] = useState(false);
  const requestClose = isDirty && !isPrompting ? (): void => setIsPrompting(true) : onClose;
  const titleBar = (
    <Row justify="space-between" style={styles.titleBar}>
      <Text variant="section" color="onDark" role="heading">
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={requestClose} isOnDark />
    </Row>
  );
  const footerBar = footer && !isPrompting && (
    <Column gap="sm" style={styles.footer}>
      {footer}
    </Column>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardAvoider
        style={[styles.scrim, isWide && styles.centered, { paddingTop: insets.top + spacing.md }]}
      >
        <View style={[styles.panel, isWide && styles.dialog, { paddingBottom: insets.bottom }]}>
          {hasFixedBars && titleBar}
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
            {!hasFixedBars && titleBar}
            <View style={styles.content}>
              {isPrompting ? (
                <DiscardPrompt onCancel={() => setIsPrompting(false)} onDiscard={onClose} />
              ) : (
                children
              )}
            </View>
            {!hasFixedBars && footerBar}
          </ScrollView>
          {hasFixedBars && footerBar}
        </View>
      </KeyboardAvoider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  dialog: { width: 540, marginBottom: spacing.md, borderRadius: radii.sheet },
  titleBar: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.gold,
    backgroundColor: colors.navy,
  },
  content: { gap: spacing.md, padding: spacing.gutter },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
