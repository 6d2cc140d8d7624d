import type { Application } from '@ponleu/contract';
import { isApplicationOpen } from '@ponleu/rules';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';
import { useCommand, type Command } from '@/hooks/use-command';
import { clearApplicationDrafts } from '@/lib/application/clear-drafts';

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

// Each command caches its outcome, so the next screen does not wait for a refetch on a weak signal.

export function useSubmitApplication(): Command<'submitApplication'> {
  const queryClient = useQueryClient();
  const command = useCommand('submitApplication');
  return {
    ...command,
    sendRequest: (request, onSuccess) =>
      command.sendRequest(request, (application) => {
        queryClient.setQueryData(getQueryKey(application.id), application);
        onSuccess?.(application);
        void clearApplicationDrafts(application.userId);
      }),
  };
}

export function useAcceptOffer(): Command<'acceptOffer'> {
  const queryClient = useQueryClient();
  const command = useCommand('acceptOffer');
  return {
    ...command,
    sendRequest: (request, onSuccess) =>
      command.sendRequest(request, (loan) => {
        queryClient.setQueryData<Application>(
          getQueryKey(loan.applicationId),
          (application) => application && { ...application, status: 'offer_accepted' },
        );
        onSuccess?.(loan);
      }),
  };
}

export function useDeclineOffer(): Command<'declineApplication'> {
  const queryClient = useQueryClient();
  const command = useCommand('declineApplication');
  return {
    ...command,
    sendRequest: (request, onSuccess) =>
      command.sendRequest(request, (application) => {
        queryClient.setQueryData(getQueryKey(application.id), application);
        onSuccess?.(application);
      }),
  };
}
