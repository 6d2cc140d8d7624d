import type { StaffApplication } from '@ponleu/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { useSession } from '@/store/session';

/** How the officer's work on an application ended. */
export interface ReviewOutcome {
  title: string;
  tone: 'success' | 'warning';
}

interface ReviewFlow {
  /** The outcome of the application before the open one. */
  previousOutcome: ReviewOutcome | null;
  /** True when the last decision left no application to open. */
  isQueueExhausted: boolean;
  openNext: (outcome: ReviewOutcome) => Promise<void>;
  resetFlow: () => void;
}

function isAvailable({ reviewerId, retakes }: StaffApplication, officerId?: string): boolean {
  return retakes.length === 0 && (reviewerId === null || reviewerId === officerId);
}

/** Loads further pages while none is available. Rejects if a request fails. */
async function findNextApplication(
  { refetch, fetchNextPage }: Pick<PagedQuery<StaffApplication>, 'refetch' | 'fetchNextPage'>,
  officerId?: string,
): Promise<StaffApplication | undefined> {
  const findAvailable = (applications: StaffApplication[] = []): StaffApplication | undefined =>
    applications.find((application) => isAvailable(application, officerId));
  // The polled rows may predate a colleague's opening of the next application.
  const { data } = await refetch({ cancelRefetch: false, throwOnError: true });
  let next = findAvailable(data);
  let hasNextPage = true;
  while (!next && hasNextPage) {
    const result = await fetchNextPage({ throwOnError: true });
    next = findAvailable(result.data);
    hasNextPage = result.hasNextPage;
  }
  return next;
}

/** After a decision, opens the oldest application that awaits neither a colleague nor a photo. */
export function useReviewFlow(
  { refetch, fetchNextPage }: PagedQuery<StaffApplication>,
  onOpen: (id: string) => void,
): ReviewFlow {
  const officerId = useSession((state) => state.user?.id);
  const [previousOutcome, setPreviousOutcome] = useState<ReviewOutcome | null>(null);
  const [isQueueExhausted, setIsQueueExhausted] = useState(false);
  const isAdvancing = useRef(false);
  const resetFlow = useCallback(() => {
    isAdvancing.current = false;
    setPreviousOutcome(null);
    setIsQueueExhausted(false);
  }, []);
  useFocusEffect(useCallback(() => resetFlow, [resetFlow]));

  const openNext = useCallback(
    async (outcome: ReviewOutcome) => {
      resetFlow();
      isAdvancing.current = true;
      let next: StaffApplication | undefined;
      try {
        next = await findNextApplication({ refetch, fetchNextPage }, officerId);
      } catch {
        // The decided application stays open, and the queue's query holds the error.
        return;
      }
      if (!isAdvancing.current) return;
      if (!next) return setIsQueueExhausted(true);
      setPreviousOutcome(outcome);
      onOpen(next.id);
    },
    [resetFlow, refetch, fetchNextPage, officerId, onOpen],
  );

  return { previousOutcome, isQueueExhausted, openNext, resetFlow };
}
