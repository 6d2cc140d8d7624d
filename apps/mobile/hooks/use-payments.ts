import type { ListedPayment, RouteRequest } from '@ponleu/contract';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';
import { useCommand, type Command } from '@/hooks/use-command';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';

export type PaymentBody = RouteRequest<'recordPayment'>['body'];

export function useRecentPayments(): PagedQuery<ListedPayment> {
  return usePagedQuery('listPayments', {});
}

export function useLoanByPaymentRef(paymentRef: string): ApiQuery<'getLoanByPaymentRef'> {
  return useApiQuery(
    'getLoanByPaymentRef',
    { params: { paymentRef } },
    { staleTime: 0, gcTime: 0 },
  );
}

/** The server's reply to this payment, with nothing stored. */
export function usePaymentPreview(body: PaymentBody): ApiQuery<'recordPayment'> {
  return useApiQuery(
    'recordPayment',
    { body, query: { preview: 'true' } },
    { staleTime: 'static', gcTime: 0 },
  );
}

export function useRecordPayment(): Command<'recordPayment'> {
  return useCommand('recordPayment');
}
