import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';

const HOME_POLL_INTERVAL_MS = 60_000;

export function useHome(): ApiQuery<'getHome'> {
  return useApiQuery('getHome', {}, { refetchInterval: HOME_POLL_INTERVAL_MS });
}
