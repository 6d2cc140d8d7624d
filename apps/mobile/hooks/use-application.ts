import type { Application, Loan } from '@ponleu/contract';
import { isApplicationOpen } from '@ponleu/rules';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';
import { useCommand, type Command } from '@/hooks/use-command';

const OPEN_APPLICATION_POLL_INTERVAL_MS = 30_000;

function getQueryKey(id: string): QueryKey {
  return ['getApplication', { params: { id } }];
}

export function useApplication(id: string): ApiQuery<'getApplication'> {
  return useApiQuery(
    'getApplication',
    { params: { id } },
    {
      refetchInterval: ({ state }) =>
        state.data && isApplicationOpen(state.data.status) && OPEN_APPLICATION_POLL_INTERVAL_MS,
    },
  );
}

function cacheApplication(queryClient: QueryClient, application: Application): void {
  queryClient.setQueryData(getQueryKey(application.id), application);
}

function cacheSignature(queryClient: QueryClient, loan: Loan): void {
  queryClient.setQueryData<Application>(
    getQueryKey(loan.applicationId),
    (application) => application && { ...application, status: 'offer_accepted' },
  );
}

export function useSubmitApplication(): Command<'submitApplication'> {
  return useCommand('submitApplication', cacheApplication);
}

export function useAcceptOffer(): Command<'acceptOffer'> {
  return useCommand('acceptOffer', cacheSignature);
}

export function useDeclineOffer(): Command<'declineApplication'> {
  return useCommand('declineApplication', cacheApplication);
}
