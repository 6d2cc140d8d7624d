import type { RouteName, RouteReply, RouteRequest } from '@ponleu/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/lib/services';

export type ApiQuery<Name extends RouteName> = UseQueryResult<RouteReply<Name>>;

/** Reads one route. Only the focused screen subscribes, so a hidden tab costs no data. */
export function useApiQuery<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
  options: Omit<UseQueryOptions<RouteReply<Name>>, 'queryKey' | 'queryFn'> = {},
): ApiQuery<Name> {
  const { api } = useServices();
  return useQuery<RouteReply<Name>>({
    queryKey: [name, request],
    queryFn: ({ signal }) => api.callRoute(name, request, { signal }),
    subscribed: useIsFocused(),
    ...options,
  });
}
