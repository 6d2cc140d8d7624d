import {
  getExportFileName,
  type ExportName,
  type ExportPeriod,
  type JournalEntry,
} from '@ponleu/contract';
import type { IsoDate } from '@ponleu/rules';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { useServerTime } from '@/hooks/use-server-time';
import { saveCsv } from '@/lib/platform/save-csv';
import { useServices } from '@/lib/services';

interface ExportRequest {
  name: ExportName;
  period: ExportPeriod;
}

export function usePortfolio(): ApiQuery<'getPortfolio'> {
  return useApiQuery('getPortfolio', {});
}

/** Not polled, because a trial balance reads the whole journal. Refetching `journal` reads both. */
export function useBooks(date: IsoDate | undefined): {
  trialBalance: ApiQuery<'getTrialBalance'>;
  journal: PagedQuery<JournalEntry>;
} {
  const trialBalance = useApiQuery('getTrialBalance', { query: { date } });
  const journal = usePagedQuery('listJournal', { query: { date } }, { refetchInterval: false });
  const refetch: typeof journal.refetch = () => {
    void trialBalance.refetch();
    return journal.refetch();
  };
  return { trialBalance, journal: { ...journal, refetch } };
}

export function useSaveExport(): UseMutationResult<void, Error, ExportRequest> {
  const { api } = useServices();
  const { today } = useServerTime();
  return useMutation({
    async mutationFn({ name, period }) {
      const content = await api.downloadFile('downloadExport', { params: { name }, query: period });
      await saveCsv(content, getExportFileName(name, period, today));
    },
  });
}
