import type { Language } from '@ponleu/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { shouldRetry } from '@/lib/query/query-client';
import { useServices } from '@/lib/services';
import { selectLanguage } from '@/store/language';
import { endSession } from '@/store/session';

/** Switches the app at once. Offline, the server is told when the connection returns. */
export function useChangeLanguage(): (language: Language) => Promise<void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { mutate: sendLanguage } = useMutation({
    mutationFn: (language: Language) => api.callRoute('setLanguage', { body: { language } }),
    // Mutations in one scope run in order, so the last choice wins.
    scope: { id: 'setLanguage' },
    retry: shouldRetry,
  });
  return async (language) => {
    await selectLanguage(language);
    sendLanguage(language);
    // The server renders messages in the language of each request.
    await queryClient.invalidateQueries();
  };
}

/** The device is signed out even if the server cannot be reached. */
export function useSignOut(): { signOut: () => void; isPending: boolean } {
  const { api } = useServices();
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: () => api.callRoute('signOut', {}),
    onSettled: () => endSession('signed_out'),
  });
  return { signOut: () => mutate(), isPending };
}

/** Unlike a useCommand callback, this clears the device even if the sheet closes before the reply. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  return useMutation({
    networkMode: 'always',
    mutationFn: () => api.callRoute('deleteAccount', {}),
    onSuccess: () => endSession('deleted'),
  });
}
