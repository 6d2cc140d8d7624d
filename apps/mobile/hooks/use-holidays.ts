import type { Holiday } from '@ponleu/contract';
import type { IsoDate } from '@ponleu/rules';
import { useCommand, type Command } from '@/hooks/use-command';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';

export function useHolidays(after: IsoDate | undefined): PagedQuery<Holiday> {
  return usePagedQuery('listHolidays', { query: { after } });
}

export function useSaveHoliday(): Command<'saveHoliday'> {
  return useCommand('saveHoliday');
}

export function useDeleteHoliday(): Command<'deleteHoliday'> {
  return useCommand('deleteHoliday');
}
