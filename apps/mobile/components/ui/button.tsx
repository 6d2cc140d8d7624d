import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const variants = {
  primary: { backgroundColor: colors.navy, color: colors.onDark },
  secondary: { backgroundColor: tones.info.background, color: colors.navy },
  gold: { backgroundColor: colors.gold, color: colors.deepNavy },
  danger: { backgroundColor: tones.danger.text, color: colors.onDark },
  dangerTint: { backgroundColor: tones.danger.background, color: tones.danger.text },
  text: { backgroundColor: 'transparent', color: colors.navy },
};

const disabledVariant = { backgroundColor: colors.border, color: colors.textMuted };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  disabled?: boolean;
  isPending?: boolean;
  /** Offline, the button is disabled and says that it needs a connection. */
  needsConnection?: boolean;
  /** Shares the width of a wrapping Row with its siblings. */
  fill?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isPending,
  needsConnection,
  fill,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isBlockedOffline = needsConnection && !isOnline;
  const { backgroundColor, color } =
    disabled || isBlockedOffline ? disabledVariant : variants[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isPending || isBlockedOffline}
      aria-busy={isPending}
      aria-label={accessibilityLabel}
      dimsWhenDisabled={false}
      style={[styles.button, { backgroundColor }, fill && styles.fill]}
    >
      {isPending ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <View style={styles.labels}>
        <Text variant="strong" align="center" style={{ color }}>
          {label}
        </Text>
        {isBlockedOffline && (
          <Text variant="caption" align="center" style={{ color }}>
            {t('common.needsConnection')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  // No flexShrink: on a phone, a row's only child that both grows and shrinks never wraps.
  fill: { flexGrow: 1 },
  labels: { flexShrink: 1 },
});
