import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.appName')}>
      <EmptyState
        icon="link-off"
        title={t('navigation.notFoundTitle')}
        message={t('navigation.notFoundMessage')}
        action={{ label: t('navigation.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
