import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Text } from './text';

interface DetailRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
  isOnDark?: boolean;
}

/** A label and its value. The value moves to its own line when both do not fit. */
export function DetailRow({ label, value, isTotal, isOnDark }: DetailRowProps): ReactNode {
  const color = isOnDark ? 'onDark' : 'default';
  const mutedColor = isOnDark ? 'onDarkMuted' : 'muted';
  return (
    <View style={styles.row} accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? color : mutedColor}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'section' : 'strong'}
        color={color}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  value: { flexGrow: 1 },
});
