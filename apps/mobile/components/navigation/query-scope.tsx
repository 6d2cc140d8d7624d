import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';
import { createHomeCacheOptions } from '@/lib/query/home-cache';
import { createQueryClient } from '@/lib/query/query-client';

/** Gives a route group its own query cache, which is discarded when its guard unmounts the group. */
export function QueryScope({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** A QueryScope that also restores and saves the borrower's Home figures. */
export function BorrowerQueryScope({
  userId,
  children,
}: {
  userId: string;
  children: ReactNode;
}): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createHomeCacheOptions(userId));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
