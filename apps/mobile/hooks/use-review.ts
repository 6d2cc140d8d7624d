import type { StaffApplication } from '@ponleu/contract';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';
import { useCommand, type Command } from '@/hooks/use-command';
import { LIST_POLL_INTERVAL_MS, usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';

export function useQueue(): PagedQuery<StaffApplication> {
  return usePagedQuery('listQueue', {});
}

export function useReview(id: string): ApiQuery<'getReview'> {
  return useApiQuery('getReview', { params: { id } }, { refetchInterval: LIST_POLL_INTERVAL_MS });
}

export function useApproveApplication(): Command<'approveApplication'> {
  return useCommand('approveApplication');
}

export function useDeclineApplication(): Command<'declineApplication'> {
  return useCommand('declineApplication');
}

export function useRequestRetakes(): Command<'requestRetakes'> {
  return useCommand('requestRetakes');
}
