import { useState } from 'react';
import { useIsOnline } from '@/hooks/use-is-online';

/** Shows the spinner for a pull only, and not for a background refetch. */
export function usePullToRefresh(refetch: (() => Promise<unknown>) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);
  const onRefresh = (): void => {
    setIsPending(true);
    void refetch?.().finally(() => setIsPending(false));
  };
  // Offline, a refetch is paused, and its promise stays pending until the connection returns.
  return { refreshing: isPending && isOnline, onRefresh };
}
