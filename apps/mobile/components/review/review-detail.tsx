import { formatPhone } from '@ponleu/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditTrail } from '@/components/audit/audit-trail';
import { Banner } from '@/components/ui/banner';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useReview } from '@/hooks/use-review';
import type { ReviewOutcome } from '@/hooks/use-review-flow';
import { formatDollars } from '@/lib/application/format-dollars';
import { DecisionBar } from './decision-bar';
import { ReviewAlerts } from './review-alerts';
import { ReviewEvidence } from './review-evidence';
import { ReviewHistory } from './review-history';

interface ReviewDetailProps {
  applicationId: string;
  previousOutcome: ReviewOutcome | null;
  isQueueExhausted: boolean;
  onDone: (outcome: ReviewOutcome) => void;
  onBack?: () => void;
}

export const ReviewDetail = memo(function ReviewDetail({
  applicationId,
  previousOutcome,
  isQueueExhausted,
  onDone,
  onBack,
}: ReviewDetailProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const query = useReview(applicationId);
  const { data } = query;
  const sharePct = data?.affordability.incomeSharePct;
  const figures = data && [
    {
      label: t('common.months', { count: data.application.termMonths }),
      value: formatDollars(data.application.amountUsd),
    },
    { label: t('review.installment'), value: formatAmount(data.affordability.installment) },
    { label: t('review.incomeShare'), value: sharePct ? `${sharePct}%` : t('review.noIncome') },
  ];
  return (
    <Screen
      title={data?.application.fullName ?? t('review.application')}
      subtitle={data && formatPhone(data.borrower.phone)}
      figures={figures}
      onBack={onBack}
      onRefresh={query.refetch}
      footer={
        data && (
          <>
            <DecisionBar review={data} onDone={onDone} />
            {isQueueExhausted && (
              <Text variant="small" color="muted" align="center">
                {t('review.queueExhausted')}
              </Text>
            )}
          </>
        )
      }
      isFullWidth
    >
      {previousOutcome !== null && <Banner {...previousOutcome} message={t('review.nextOpened')} />}
      <QueryView query={query}>
        {(review) => (
          <>
            <ReviewAlerts review={review} />
            <ReviewEvidence review={review} />
            <ReviewHistory review={review} />
            <AuditTrail applicationId={applicationId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
});
