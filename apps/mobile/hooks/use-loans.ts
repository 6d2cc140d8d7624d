import type { Loan } from '@ponleu/contract';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';

const HISTORY_PAGE_SIZE = 10;

export function useLoan(id: string): ApiQuery<'getLoan'> {
  return useApiQuery('getLoan', { params: { id } });
}

/** Not polled: a borrower pays for each megabyte, and past loans rarely change. */
export function useLoanHistory(): PagedQuery<Loan> {
  return usePagedQuery(
    'listLoans',
    { query: { limit: HISTORY_PAGE_SIZE } },
    { refetchInterval: false },
  );
}
