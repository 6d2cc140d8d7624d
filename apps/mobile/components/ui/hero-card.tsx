import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import { Column, Row } from './layout';
import { Text } from './text';

interface HeroCardProps {
  label: string;
  amount: string;
  /** A StatusPill beside the label. */
  badge?: ReactNode;
  /** A line about the amount, shown directly below it. */
  note?: ReactNode;
  /** Shown below a divider, in onDark colours. */
  children?: ReactNode;
}

export function HeroCard({ label, amount, badge, note, children }: HeroCardProps): ReactNode {
  return (
    <View style={styles.card}>
      <View style={styles.hairline} />
      <Row wrap justify="space-between">
        <Text variant="small" color="onDarkMuted">
          {label}
        </Text>
        {badge}
      </Row>
      <Text variant="hero" color="onDark" style={styles.amount}>
        {amount}
      </Text>
      {note}
      {children && (
        <Column gap="sm" style={styles.details}>
          {children}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.gutter,
    paddingTop: 0,
    borderRadius: radii.hero,
    backgroundColor: colors.deepNavy,
    boxShadow: shadows.raised,
  },
  hairline: {
    height: 2,
    marginBottom: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
  // With large text, the amount extends into the padding instead of breaking between digits.
  amount: { marginRight: -spacing.gutter },
  details: {
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.onDarkSurface,
  },
});
