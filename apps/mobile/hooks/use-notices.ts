import type { ListedNotice } from '@ponleu/contract';
import { useCommand, type Command } from '@/hooks/use-command';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { useStaffCommand } from '@/hooks/use-staff-command';

export function useNotices(): PagedQuery<ListedNotice> {
  return usePagedQuery('listNotices', {});
}

export function useCreateNotice(): Command<'createNotice'> {
  return useCommand('createNotice');
}

export function useDismissNotice(): Command<'dismissNotice'> {
  return useStaffCommand('dismissNotice');
}
