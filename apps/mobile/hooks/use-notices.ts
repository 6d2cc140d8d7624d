import type { Home, ListedNotice } from '@ponleu/contract';
import { useCachingCommand } from '@/hooks/use-caching-command';
import type { Command } from '@/hooks/use-command';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { useStaffCommand } from '@/hooks/use-staff-command';

export function useNotices(): PagedQuery<ListedNotice> {
  return usePagedQuery('listNotices', {});
}

export function useCreateNotice(): Command<'createNotice'> {
  return useCachingCommand('createNotice', (queryClient, notice) =>
    queryClient.setQueryData<Home>(['getHome', {}], (home) => home && { ...home, notice }),
  );
}

export function useDismissNotice(): Command<'dismissNotice'> {
  return useStaffCommand('dismissNotice');
}
