import type { StatementReport } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useBackToMore } from '@/hooks/use-back-to-more';
import { useStatementImport } from '@/hooks/use-statements';

/** A text input lays out all of its text, so a longer statement is summarized instead. */
const MAX_EDITABLE_LENGTH = 30_000;

interface PasteStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onPreviewed: (report: StatementReport) => void;
}

export function PasteStep({ text, onChangeText, onPreviewed }: PasteStepProps): ReactNode {
  const { t } = useTranslation();
  const onBack = useBackToMore();
  const preview = useStatementImport({ commit: false });
  return (
    <Screen
      title={t('statements.title')}
      subtitle={t('statements.subtitle')}
      onBack={onBack}
      footer={
        <Button
          label={t('statements.paste.preview')}
          onPress={() => preview.sendText(text, onPreviewed)}
          disabled={text.trim() === ''}
          isPending={preview.isPending}
          needsConnection
        />
      }
    >
      <Card title={t('statements.paste.title')}>
        <Text color="muted">{t('statements.paste.instructions')}</Text>
        {text !== '' && <ErrorBanner error={preview.error} />}
        {text.length > MAX_EDITABLE_LENGTH ? (
          <Banner
            icon="content-paste"
            title={t('statements.paste.lineCount', { count: text.trimEnd().split('\n').length })}
            message={t('statements.paste.tooLongToShow')}
          />
        ) : (
          <TextField
            multiline
            label={t('statements.paste.label')}
            hint={t('statements.paste.hint')}
            value={text}
            onChangeText={onChangeText}
            readOnly={preview.isPending}
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.input}
          />
        )}
        {text !== '' && (
          <Button
            variant="text"
            label={t('statements.paste.clear')}
            onPress={() => onChangeText('')}
            disabled={preview.isPending}
          />
        )}
      </Card>
      <Banner tone="neutral" message={t('statements.paste.repeatable')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { height: 220 },
});
