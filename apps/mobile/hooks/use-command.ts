import type { RouteName, RouteReply, RouteRequest } from '@ponleu/contract';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useServices } from '@/lib/services';

export interface Command<Name extends RouteName> {
  /** Ignored while an earlier call is in flight. A failure is stored in `error`. */
  sendRequest: (request: RouteRequest<Name>, onSuccess?: (reply: RouteReply<Name>) => void) => void;
  isPending: boolean;
  error: Error | null;
  clearError: () => void;
}

/**
 * Calls a route that changes something, then refetches what is on screen. The same request keeps
 * its Idempotency-Key until it succeeds, so a retry after a lost reply never acts twice.
 * `cacheReply` stores the outcome, so that the next screen does not wait for that refetch.
 */
export function useCommand<Name extends RouteName>(
  name: Name,
  cacheReply?: (queryClient: QueryClient, reply: RouteReply<Name>) => void,
): Command<Name> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const keysByRequest = useRef(new Map<string, string>());
  const isInFlight = useRef(false);

  const mutation = useMutation({
    // A paused mutation would be sent later, without the user confirming it again.
    networkMode: 'always',
    async mutationFn(request: RouteRequest<Name>): Promise<RouteReply<Name>> {
      const serialized = JSON.stringify(request);
      const idempotencyKey = keysByRequest.current.get(serialized) ?? randomUUID();
      keysByRequest.current.set(serialized, idempotencyKey);
      const reply = await api.callRoute(name, request, { idempotencyKey });
      keysByRequest.current.delete(serialized);
      return reply;
    },
    onSuccess: (reply) => cacheReply?.(queryClient, reply),
    onSettled() {
      isInFlight.current = false;
      // Also after a failure: the reply may have been lost, or a colleague may have acted first.
      void queryClient.invalidateQueries();
    },
  });

  return {
    sendRequest(request, onSuccess) {
      if (isInFlight.current) return;
      isInFlight.current = true;
      mutation.mutate(request, { onSuccess: (reply) => onSuccess?.(reply) });
    },
    isPending: mutation.isPending,
    error: mutation.error,
    clearError: mutation.reset,
  };
}
