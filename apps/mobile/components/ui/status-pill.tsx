import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '@/constants/theme';
import { Text } from './text';

export function StatusPill({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
      <Text variant="badge" style={{ color: tones[tone].text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
