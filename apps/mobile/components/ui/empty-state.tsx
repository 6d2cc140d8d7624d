import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what happens next. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" style={styles.container}>
      <View style={styles.disc}>
        <Icon name={icon} size={34} />
      </View>
      <Column gap="xs" style={styles.texts}>
        <Text variant="section" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl, paddingHorizontal: spacing.gutter },
  disc: { padding: spacing.gutter, borderRadius: radii.pill, backgroundColor: colors.navyTint },
  texts: { width: '100%', maxWidth: 380 },
});
