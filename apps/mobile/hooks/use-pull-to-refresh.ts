import { useState } from 'react';

/** Shows the spinner for a pull only, and not for a background refetch. */
export function usePullToRefresh(refetch: (() => Promise<unknown>) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void refetch?.().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
