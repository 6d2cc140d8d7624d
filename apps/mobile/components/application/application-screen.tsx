import type { Application } from '@ponleu/contract';
import { isApplicationOpen } from '@ponleu/rules';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { HeroCard } from '@/components/ui/hero-card';
import { QueryView } from '@/components/ui/query-view';
import { RecordStatus } from '@/components/ui/record-status';
import { Screen } from '@/components/ui/screen';
import { useApplication } from '@/hooks/use-application';
import { useFormat } from '@/hooks/use-format';
import { clearApplicationDrafts } from '@/lib/application/clear-drafts';
import { formatDollars } from '@/lib/application/format-dollars';
import { goBack } from '@/lib/navigation';
import { ApplicationTimeline } from './application-timeline';
import { StatusNotice } from './status-notice';

function ApplicationSummary({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { amountUsd, termMonths, status, offer } = application;
  return (
    <HeroCard
      label={t(offer ? 'application.offered' : 'application.requested')}
      amount={offer ? formatAmount(offer.principal) : formatDollars(amountUsd)}
      badge={<RecordStatus status={status} />}
    >
      {offer && (
        <DetailRow label={t('application.requested')} value={formatDollars(amountUsd)} isOnDark />
      )}
      <DetailRow
        label={t('common.terms.term')}
        value={t('common.months', { count: termMonths })}
        isOnDark
      />
    </HeroCard>
  );
}

export function ApplicationScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApplication(id);
  const application = query.data;

  // Covers a submission whose reply was lost. A requested retake may still be in the upload queue.
  const hasObsoleteDrafts =
    query.isFetchedAfterMount &&
    query.isSuccess &&
    isApplicationOpen(query.data.status) &&
    query.data.retakes.length === 0;
  const userId = application?.userId;
  useEffect(() => {
    if (hasObsoleteDrafts && userId) void clearApplicationDrafts(userId);
  }, [hasObsoleteDrafts, userId]);

  const footer =
    application?.status === 'approved' ? (
      <Button label={t('application.readOffer')} onPress={() => router.replace(`/offer/${id}`)} />
    ) : (
      <Button
        variant="secondary"
        label={t('application.goHome')}
        onPress={() => router.dismissTo('/home')}
      />
    );
  return (
    <Screen
      title={t('application.title')}
      onBack={goBack}
      onRefresh={query.refetch}
      footer={footer}
    >
      <QueryView query={query}>
        {(data) => (
          <>
            <StatusNotice application={data} />
            <ApplicationSummary application={data} />
            <Card title={t('application.progress')}>
              <ApplicationTimeline application={data} />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
