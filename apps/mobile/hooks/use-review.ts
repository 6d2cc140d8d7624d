import type { StaffApplication } from '@ponleu/contract';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';
import type { Command } from '@/hooks/use-command';
import { LIST_POLL_INTERVAL_MS, usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { useStaffCommand } from '@/hooks/use-staff-command';

export function useQueue(): PagedQuery<StaffApplication> {
  return usePagedQuery('listQueue', {});
}

export function useReview(id: string): ApiQuery<'getReview'> {
  return useApiQuery('getReview', { params: { id } }, { refetchInterval: LIST_POLL_INTERVAL_MS });
}

export function useApproveApplication(): Command<'approveApplication'> {
  return useStaffCommand('approveApplication');
}

export function useDeclineApplication(): Command<'declineApplication'> {
  return useStaffCommand('declineApplication');
}

export function useRequestRetakes(): Command<'requestRetakes'> {
  return useStaffCommand('requestRetakes');
}
