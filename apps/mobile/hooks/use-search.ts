import type { SearchResult } from '@ponleu/contract';
import { useEffect, useState } from 'react';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';
import { LIST_POLL_INTERVAL_MS, usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';

const DEBOUNCE_DELAY_MS = 300;

/** Searches once typing pauses. An empty `text` searches nothing. */
export function useBorrowerSearch(text: string): PagedQuery<SearchResult> {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return usePagedQuery(
    'searchBorrowers',
    { query: { text: debouncedText } },
    { enabled: debouncedText !== '' },
  );
}

export function useBorrowerOverview(id: string): ApiQuery<'getBorrowerOverview'> {
  return useApiQuery(
    'getBorrowerOverview',
    { params: { id } },
    { refetchInterval: LIST_POLL_INTERVAL_MS },
  );
}
