import type { StaffApplication } from '@ponleu/contract';
import { isUndecided } from '@ponleu/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { ApproveSheet } from './approve-sheet';
import type { DecisionSheetProps } from './decision-sheet-props';
import { DeclineSheet } from './decline-sheet';
import { RetakeSheet } from './retake-sheet';

const DECISIONS = [
  { name: 'retake', variant: 'secondary', Sheet: RetakeSheet },
  { name: 'decline', variant: 'dangerTint', Sheet: DeclineSheet },
  { name: 'approve', variant: 'primary', Sheet: ApproveSheet },
] as const;

function DecisionBanner({ application }: { application: StaffApplication }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormat();
  const { reviewerName, decidedAt, offer, declineReason } = application;
  const values = { officer: reviewerName, time: decidedAt && formatDateTime(decidedAt) };
  if (offer) {
    const amount = formatAmount(offer.principal);
    return <Banner tone="success" message={t('review.approvedBy', { ...values, amount })} />;
  }
  if (declineReason) {
    const reason = t(`common.declineReasons.${declineReason}`);
    return <Banner tone="neutral" message={t('review.declinedBy', { ...values, reason })} />;
  }
  return <Banner tone="neutral" message={t('review.closedUndecided')} />;
}

/** An open sheet outlives a colleague's decision, so that its refusal can say who was first. */
export function DecisionBar({ review, onDone }: Omit<DecisionSheetProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const [decision, setDecision] = useState<(typeof DECISIONS)[number] | null>(null);
  const { application } = review;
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
        <DecisionBanner application={application} />
      )}
      {decision && (
        <decision.Sheet
          review={review}
          onDone={(outcome) => {
            setDecision(null);
            onDone(outcome);
          }}
          onClose={() => setDecision(null)}
        />
      )}
    </>
  );
}
