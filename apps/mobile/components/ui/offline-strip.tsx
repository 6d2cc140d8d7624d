import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, tones } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

export function OfflineStrip(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Row justify="center" role="alert" style={styles.strip}>
      <Icon name="cloud-off" size={18} color={tones.warning.text} />
      <Text variant="label" color="warning">
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: tones.warning.background,
  },
});
