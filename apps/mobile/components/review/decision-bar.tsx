import type { Review } from '@ponleu/contract';
import { isUndecided } from '@ponleu/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { RecordStatus } from '@/components/ui/record-status';
import { Text } from '@/components/ui/text';
import type { ReviewOutcome } from '@/hooks/use-review-flow';
import { ApproveSheet } from './approve-sheet';
import { DeclineSheet } from './decline-sheet';
import { RetakeSheet } from './retake-sheet';

const DECISIONS = [
  { name: 'retake', variant: 'secondary', Sheet: RetakeSheet },
  { name: 'decline', variant: 'dangerTint', Sheet: DeclineSheet },
  { name: 'approve', variant: 'primary', Sheet: ApproveSheet },
] as const;

interface DecisionBarProps {
  review: Review;
  onDone: (outcome: ReviewOutcome) => void;
}

/** An open sheet outlives a colleague's decision, so that its refusal can say who was first. */
export function DecisionBar({ review, onDone }: DecisionBarProps): ReactNode {
  const { t } = useTranslation();
  const [decision, setDecision] = useState<(typeof DECISIONS)[number] | null>(null);
  const { application } = review;

  function closeSheet(): void {
    setDecision(null);
    if (application.decidedAt === null) return;
    const { reviewerName: officer, fullName: name } = application;
    onDone({ tone: 'warning', title: t('review.alreadyDecided', { officer, name }) });
  }

  return (
    <>
      {application.retakes.length > 0 && (
        <Text variant="label" color="warning" align="center">
          {t('review.awaitingPhotos')}
        </Text>
      )}
      {isUndecided(application.status) ? (
        <Row wrap align="stretch">
          {DECISIONS.map((option) => (
            <Button
              key={option.name}
              fill
              variant={option.variant}
              label={t(`review.${option.name}`)}
              onPress={() => setDecision(option)}
            />
          ))}
        </Row>
      ) : (
        <Row justify="center">
          <RecordStatus status={application.status} />
        </Row>
      )}
      {decision && (
        <decision.Sheet
          review={review}
          onDone={(title) => {
            setDecision(null);
            onDone({ tone: 'success', title });
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
