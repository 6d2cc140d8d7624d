import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  title?: string;
}

export function Card({ children, title }: CardProps): ReactNode {
  return (
    <View style={styles.card}>
      {title !== undefined && (
        <Text variant="section" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

interface LinkCardProps {
  /** No buttons: a screen reader cannot reach a control inside another. */
  children: ReactNode;
  onPress: () => void;
  isSelected?: boolean;
}

export function LinkCard({ children, onPress, isSelected }: LinkCardProps): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.card, styles.link, isSelected && styles.selected]}
    >
      <Column fill gap="xs">
        {children}
      </Column>
      <Icon name="chevron-right" color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  link: { flexDirection: 'row', alignItems: 'center' },
  selected: { borderColor: colors.navy, backgroundColor: colors.navyTint },
});

export const cardStyle = styles.card;
