import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useQueue } from '@/hooks/use-review';
import { useReviewFlow } from '@/hooks/use-review-flow';
import { goBack } from '@/lib/navigation';
import { ReviewDetail } from './review-detail';

/** Adds no history entry, so Back still leads to the queue. */
function replaceApplication(id: string): void {
  router.setParams({ id });
}

export function ReviewScreen({ applicationId }: { applicationId: string }): ReactNode {
  const { previousOutcome, isQueueExhausted, openNext } = useReviewFlow(
    useQueue(),
    replaceApplication,
  );
  return (
    <ReviewDetail
      key={applicationId}
      applicationId={applicationId}
      previousOutcome={previousOutcome}
      isQueueExhausted={isQueueExhausted}
      onDone={openNext}
      onBack={goBack}
    />
  );
}
