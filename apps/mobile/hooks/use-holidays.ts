import type { Holiday } from '@ponleu/contract';
import type { IsoDate } from '@ponleu/rules';
import type { Command } from '@/hooks/use-command';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { useStaffCommand } from '@/hooks/use-staff-command';

export function useHolidays(after: IsoDate | undefined): PagedQuery<Holiday> {
  return usePagedQuery('listHolidays', { query: { after } });
}

export function useSaveHoliday(): Command<'saveHoliday'> {
  return useStaffCommand('saveHoliday');
}

export function useDeleteHoliday(): Command<'deleteHoliday'> {
  return useStaffCommand('deleteHoliday');
}
