import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import type { ApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServerTime } from '@/hooks/use-server-time';

/** Gives the time of the figures on screen whenever they may no longer be current. */
export function LastUpdated({ query }: { query: ApiQuery<'getHome'> }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const { today } = useServerTime();
  if (!query.data) return null;
  const isCurrent = isOnline && query.failureCount === 0 && query.data.today >= today;
  if (isCurrent) return null;
  return (
    <Banner
      tone="neutral"
      icon="history"
      message={t('home.figuresAsOf', { time: formatDateTime(query.data.asOf) })}
    />
  );
}
