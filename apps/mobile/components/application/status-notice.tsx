import {
  formatNineDigits,
  type Application,
  type DeclineReason,
  type Offer,
} from '@ponleu/contract';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useFormat } from '@/hooks/use-format';
import { RetakeList } from './retake-list';

const DECLINE_HREFS: Record<DeclineReason, Href> = {
  insufficient_income: '/support',
  identity_not_verified: '/kyc?step=identity',
  documents_unclear: '/kyc?step=photos',
  existing_debt: '/support',
  other: '/support',
};

function DeclineNotice({ reason }: { reason: DeclineReason }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="info-outline"
      title={t('application.declinedTitle', { reason: t(`common.declineReasons.${reason}`) })}
      message={t(`application.declines.${reason}.advice`)}
      action={{
        label: t(`application.declines.${reason}.action`),
        onPress: () => router.navigate(DECLINE_HREFS[reason]),
      }}
    />
  );
}

function OfferNotice({
  status,
  offer,
}: {
  status: Application['status'];
  offer: Offer;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const amount = formatAmount(offer.principal);
  if (status === 'approved') {
    return (
      <Banner
        tone="success"
        title={t('application.approvedTitle', { amount })}
        message={t('application.approvedMessage')}
      />
    );
  }
  if (status === 'offer_accepted') {
    const account = formatNineDigits(offer.abaAccountNo, '\u00a0');
    return (
      <Banner
        tone="success"
        title={t('application.signedTitle')}
        message={t('application.signedMessage', { amount, account })}
      />
    );
  }
  return (
    <Banner
      title={t(
        status === 'expired' ? 'application.expiredTitle' : 'application.offerDeclinedTitle',
      )}
      message={t('application.closedMessage')}
    />
  );
}

/** Says where the application stands and what happens next. */
export function StatusNotice({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { status, declineReason, offer, retakes, flagged, decisionDueAt } = application;
  if (declineReason) return <DeclineNotice reason={declineReason} />;
  if (offer) return <OfferNotice status={status} offer={offer} />;
  if (retakes.length > 0) return <RetakeList slots={retakes} />;
  if (flagged) {
    return (
      <Banner
        tone="warning"
        title={t('application.delayedTitle')}
        message={t('application.delayedMessage')}
      />
    );
  }
  return (
    <Banner
      icon="schedule"
      title={t('application.pendingTitle')}
      message={t('application.pendingMessage', { time: formatDateTime(decisionDueAt) })}
    />
  );
}
