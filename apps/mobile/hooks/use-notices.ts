import type { Home, ListedNotice } from '@ponleu/contract';
import { useCommand, type Command } from '@/hooks/use-command';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';

export function useNotices(): PagedQuery<ListedNotice> {
  return usePagedQuery('listNotices', {});
}

export function useCreateNotice(): Command<'createNotice'> {
  return useCommand('createNotice', (queryClient, notice) =>
    queryClient.setQueryData<Home>(['getHome', {}], (home) => home && { ...home, notice }),
  );
}

export function useDismissNotice(): Command<'dismissNotice'> {
  return useCommand('dismissNotice');
}
