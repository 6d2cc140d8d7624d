import { MAX_PAGE_SIZE, type Profile } from '@ponleu/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';
import { useCommand, type Command } from '@/hooks/use-command';
import { isRefusal } from '@/lib/api/errors';
import { useServices } from '@/lib/services';

const PROFILE_QUERY_KEY = ['getProfile', {}];

/** `data` is null until the borrower has saved a profile. */
export function useProfile(): UseQueryResult<Profile | null> {
  const { api } = useServices();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: ({ signal }) =>
      api.callRoute('getProfile', {}, { signal }).catch((error: unknown) => {
        if (isRefusal(error, 'not_found')) return null;
        throw error;
      }),
    subscribed: useIsFocused(),
  });
}

export function useSaveProfile(): Command<'saveProfile'> {
  return useCommand('saveProfile', (queryClient, profile) =>
    queryClient.setQueryData(PROFILE_QUERY_KEY, profile),
  );
}

export function useDocuments(): ApiQuery<'listDocuments'> {
  return useApiQuery('listDocuments', { query: { limit: MAX_PAGE_SIZE } });
}
