import type { StaffApplication } from '@ponleu/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { useSession } from '@/store/session';

interface ReviewFlow {
  /** What the officer did to the application before the open one. */
  previousOutcome: string | null;
  openNext: (outcome: string) => Promise<void>;
  resetFlow: () => void;
}

function isAvailable({ reviewerId, retakes }: StaffApplication, officerId?: string): boolean {
  return retakes.length === 0 && (reviewerId === null || reviewerId === officerId);
}

/** After a decision, opens the oldest application that awaits neither a colleague nor a photo. */
export function useReviewFlow(
  { refetch }: PagedQuery<StaffApplication>,
  onOpen: (id: string) => void,
): ReviewFlow {
  const officerId = useSession((state) => state.user?.id);
  const [previousOutcome, setPreviousOutcome] = useState<string | null>(null);
  const isAdvancing = useRef(false);
  const resetFlow = useCallback(() => {
    isAdvancing.current = false;
    setPreviousOutcome(null);
  }, []);
  useFocusEffect(useCallback(() => resetFlow, [resetFlow]));

  const openNext = useCallback(
    async (outcome: string) => {
      isAdvancing.current = true;
      // The polled rows may predate a colleague's opening of the next application.
      const { data, isSuccess } = await refetch({ cancelRefetch: false });
      const next = isSuccess && data.find((application) => isAvailable(application, officerId));
      if (!next || !isAdvancing.current) return;
      setPreviousOutcome(outcome);
      onOpen(next.id);
    },
    [refetch, officerId, onOpen],
  );

  return { previousOutcome, openNext, resetFlow };
}
