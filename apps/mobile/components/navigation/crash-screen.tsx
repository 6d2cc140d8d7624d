import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/lib/services';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return (
    <Screen title={t('navigation.appName')}>
      <EmptyState
        icon="error-outline"
        title={t('navigation.crashTitle')}
        message={t('navigation.crashMessage')}
        action={{ label: t('navigation.goHome'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
