import type { Home } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSummaryCard } from '@/components/inbox/message-card';
import { LatenessBanner } from '@/components/loan/lateness-banner';
import { NoticeBanner } from '@/components/repay/notice-banner';
import { Banner } from '@/components/ui/banner';
import { Column } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useHome } from '@/hooks/use-home';
import { HomeHero } from './home-hero';
import { HomeTiles } from './home-tiles';
import { LastUpdated } from './last-updated';
import { NextStepBanner } from './next-step-banner';

function HomeContent({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  return (
    <>
      <NextStepBanner home={home} />
      {home.notice && <NoticeBanner notice={home.notice} />}
      {home.loan && <LatenessBanner loan={home.loan} />}
      {home.refundDue !== '0.00' && (
        <Banner
          tone="success"
          title={t('home.refundTitle', { amount: formatAmount(home.refundDue) })}
          message={t('home.refundMessage')}
        />
      )}
      <HomeHero home={home} />
      <HomeTiles home={home} />
      {home.recentMessages.length > 0 && (
        <Column gap="sm">
          <Text variant="section" role="heading">
            {t('home.recentMessages')}
          </Text>
          {home.recentMessages.map((message) => (
            <MessageSummaryCard key={message.id} message={message} />
          ))}
        </Column>
      )}
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useHome();
  return (
    <Screen
      title={t('home.greeting')}
      subtitle={query.data?.fullName ?? t('home.welcome')}
      onRefresh={query.refetch}
    >
      <LastUpdated query={query} />
      <QueryView query={query}>{(home) => <HomeContent home={home} />}</QueryView>
    </Screen>
  );
}
