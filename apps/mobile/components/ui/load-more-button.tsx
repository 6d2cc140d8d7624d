import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { Button } from './button';

export function LoadMoreButton({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;

  return (
    <Button
      variant="text"
      label={t('common.loadMore')}
      onPress={() => void query.fetchNextPage()}
      isPending={query.isFetchingNextPage}
      needsConnection
    />
  );
}
