import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, tones, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'info-outline',
  info: 'info-outline',
  success: 'check-circle-outline',
  warning: 'schedule',
  danger: 'error-outline',
};

export interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: ButtonProps;
}

export function Banner({
  tone = 'info',
  icon = toneIcons[tone],
  title,
  message,
  action,
}: BannerProps): ReactNode {
  const { background, text: color } = tones[tone];
  return (
    <Column
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Row align="flex-start">
        <Icon name={icon} color={color} />
        <Column fill gap="none">
          {title !== undefined && (
            <Text variant="strong" style={{ color }}>
              {title}
            </Text>
          )}
          <Text variant={title === undefined ? 'body' : 'small'} style={{ color }}>
            {message}
          </Text>
        </Column>
      </Row>
      {action && <Button {...action} />}
    </Column>
  );
}

/** Shows a failed request: the server's message for a refusal, and advice for a network error. */
export function ErrorBanner({ error }: { error: Error | null | undefined }): ReactNode {
  const { formatError } = useFormat();
  return error ? <Banner tone="danger" message={formatError(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.card },
});
