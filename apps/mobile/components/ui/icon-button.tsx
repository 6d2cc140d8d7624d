import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  isOnDark?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  isOnDark,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, isOnDark && styles.onDark]}
    >
      <Icon name={icon} color={isOnDark ? colors.onDark : colors.navy} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.navyTint,
  },
  onDark: { backgroundColor: colors.onDarkSurface },
});
