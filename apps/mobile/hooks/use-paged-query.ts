import type { Page, RouteName, RouteReply, RouteRequest } from '@ponleu/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/lib/services';

export const LIST_POLL_INTERVAL_MS = 20_000;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type PageItem<Name extends RouteName> = RouteReply<Name> extends Page<infer Item> ? Item : never;

interface PagedQueryOptions {
  enabled?: boolean;
  /** Milliseconds for each loaded page. A poll refetches every page, so this keeps its traffic constant. */
  refetchInterval?: number | false;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a list route page by page, and polls while its screen has focus. `data` is all loaded rows. */
export function usePagedQuery<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name> & { query?: object },
  { enabled, refetchInterval = LIST_POLL_INTERVAL_MS }: PagedQueryOptions = {},
): PagedQuery<PageItem<Name>> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [name, request, 'pages'],
    queryFn: ({ pageParam, signal }) =>
      api.callRoute(
        name,
        { ...request, query: { ...request.query, cursor: pageParam } },
        { signal },
      ) as Promise<Page<PageItem<Name>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<PageItem<Name>>,
    subscribed: useIsFocused(),
    enabled,
    refetchInterval: ({ state }) =>
      refetchInterval && refetchInterval * (state.data?.pages.length ?? 1),
  });
}
