import type { OwedRefund } from '@ponleu/contract';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';

export type CorrectionRouteName =
  'reversePayment' | 'reverseAdjustment' | 'waiveLateFees' | 'recordRefund' | 'undoDisbursement';

export interface CorrectionBody {
  reason: string;
  amount?: string;
  bankTxnId?: string;
}

export function useOwedRefunds(): PagedQuery<OwedRefund> {
  return usePagedQuery('listOwedRefunds', {});
}

/** The application's offer holds the account that the loan was paid into. */
export function useLoanApplication(applicationId: string): ApiQuery<'getApplication'> {
  return useApiQuery('getApplication', { params: { id: applicationId } });
}

/** The server's reply to a correction, with nothing stored. */
export function useCorrectionPreview(
  routeName: CorrectionRouteName,
  id: string,
  body: CorrectionBody,
): ApiQuery<CorrectionRouteName> {
  return useApiQuery(
    routeName,
    { params: { id }, body, query: { preview: 'true' } },
    { staleTime: 'static', gcTime: 0 },
  );
}
