import { homeSchema } from '@ponleu/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { cacheStorage } from '@/lib/platform/storage';
import { useSession } from '@/store/session';

function getStorageKey(userId: string): string {
  return `ponleu.home.${userId}`;
}

/** Drops a reply that an earlier version of the app saved in another shape. */
function parseCache(json: string): PersistedClient {
  const cache = JSON.parse(json) as PersistedClient;
  const queries = cache.clientState.queries.filter(
    ({ state }) => homeSchema.safeParse(state.data).success,
  );
  return { ...cache, clientState: { queries, mutations: [] } };
}

/** Persists one borrower's getHome reply, so Home and Repay have figures after an offline start. */
export function createHomeCacheOptions(
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: getStorageKey(userId),
      deserialize: parseCache,
      storage: {
        getItem: (key) => cacheStorage.getItem(key),
        removeItem: (key) => cacheStorage.removeItem(key),
        // Writes are throttled, so the last one can run after sign-out.
        async setItem(key, value) {
          if (useSession.getState().user?.id === userId) await cacheStorage.setItem(key, value);
        },
      },
    }),
    dehydrateOptions: {
      // The default would drop the last figures after one failed refetch.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === 'getHome' && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

export function clearHomeCache(userId: string): Promise<void> {
  return cacheStorage.removeItem(getStorageKey(userId));
}
