import type { RouteName, RouteReply } from '@ponleu/contract';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCommand, type Command } from '@/hooks/use-command';

/** Caches a command's outcome, so the next screen does not wait for a refetch on a weak signal. */
export function useCachingCommand<Name extends RouteName>(
  name: Name,
  cacheReply: (queryClient: QueryClient, reply: RouteReply<Name>) => void,
): Command<Name> {
  const queryClient = useQueryClient();
  const command = useCommand(name);
  return {
    ...command,
    sendRequest: (request, onSuccess) =>
      command.sendRequest(request, (reply) => {
        cacheReply(queryClient, reply);
        onSuccess?.(reply);
      }),
  };
}
