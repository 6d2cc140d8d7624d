import type { StaffApplication } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useFormat } from '@/hooks/use-format';

export function DecisionBanner({ application }: { application: StaffApplication }): ReactNode {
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
