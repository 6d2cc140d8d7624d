import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { DeletionEffects } from './deletion-effects';
import { LanguageToggle } from './language-choice';

/** The public page that a Google Play listing links to. */
export function DeletionGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('settings.deletion.title')}
      subtitle={t('navigation.appName')}
      footer={<Button label={t('settings.deletion.openApp')} onPress={() => router.replace('/')} />}
    >
      <LanguageToggle />
      <Card title={t('settings.deletion.stepsTitle')}>
        <Text>{t('settings.deletion.steps')}</Text>
      </Card>
      <Card>
        <DeletionEffects />
      </Card>
    </Screen>
  );
}
