import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfirmation } from '@/hooks/use-confirmation';
import { copyText } from '@/lib/platform/clipboard';
import { Button } from './button';
import { Row } from './layout';
import { Text } from './text';

const CONFIRMATION_DURATION_MS = 2500;

interface CopyRowProps {
  label: string;
  value: string;
  /** What goes to the clipboard, when it differs from the displayed value. */
  copyValue?: string;
}

export function CopyRow({ label, value, copyValue = value }: CopyRowProps): ReactNode {
  const { t } = useTranslation();
  const [copiedValue, setCopiedValue] = useConfirmation(CONFIRMATION_DURATION_MS);
  const isCopied = copiedValue === copyValue;

  return (
    <Row wrap justify="space-between">
      <View style={styles.texts}>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text variant="section" selectable>
          {value}
        </Text>
      </View>
      <Button
        variant="secondary"
        icon={isCopied ? 'check' : 'content-copy'}
        label={t(isCopied ? 'common.copied' : 'common.copy')}
        accessibilityLabel={t(isCopied ? 'common.copiedItem' : 'common.copyItem', { item: label })}
        onPress={() => void copyText(copyValue).then(() => setCopiedValue(copyValue))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { maxWidth: '100%' },
});
