import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { Banner } from './banner';
import { EmptyState } from './empty-state';

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** What to show while a query has no data: offline, failed or loading. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <EmptyState
        icon="cloud-off"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  if (query.error) {
    return (
      <EmptyState
        icon="error-outline"
        title={t('common.loadFailed')}
        message={formatError(query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <ActivityIndicator
      size="large"
      color={colors.navy}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

/** Warns that the data on screen could not be refreshed. */
export function StaleNotice({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data === undefined || !query.error || !isOnline) return null;
  return (
    <Banner
      tone="warning"
      message={t('common.refreshFailed')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}

export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data === undefined) return <QueryFallback query={query} />;
  return (
    <>
      <StaleNotice query={query} />
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xl },
});
