import { formatPhone, type BorrowerOverview } from '@ponleu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketThread } from '@/components/tickets/ticket-thread';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useBorrowerOverview } from '@/hooks/use-search';
import { formatDollars } from '@/lib/application/format-dollars';
import { goBack } from '@/lib/navigation';
import { ApplicationCard, LoanCard } from './record-cards';
import { RecordSection } from './record-section';

function BorrowerRecords({ borrower }: { borrower: BorrowerOverview }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      {borrower.isDeleted && <Banner tone="neutral" message={t('search.deletedMessage')} />}
      <RecordSection title={t('search.loans')} emptyMessage={t('search.noLoans')}>
        {borrower.loans.map((loan) => (
          <LoanCard key={loan.id} loan={loan} />
        ))}
      </RecordSection>
      <RecordSection title={t('search.applications')} emptyMessage={t('search.noApplications')}>
        {borrower.applications.map((application) => (
          <ApplicationCard key={application.id} application={application} />
        ))}
      </RecordSection>
      <RecordSection title={t('search.tickets')} emptyMessage={t('search.noTickets')}>
        {borrower.tickets.map((ticket) => (
          <Card key={ticket.id}>
            <TicketThread ticket={ticket} />
          </Card>
        ))}
        {borrower.tickets.some(({ status }) => status === 'open') && (
          <Button
            variant="secondary"
            label={t('search.openTickets')}
            onPress={() => router.navigate('/staff/tickets')}
          />
        )}
      </RecordSection>
    </Column>
  );
}

export function BorrowerScreen({ borrowerId }: { borrowerId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useBorrowerOverview(borrowerId);
  const { data } = query;
  return (
    <Screen
      title={data?.fullName ?? t('search.borrower')}
      onBack={goBack}
      onRefresh={query.refetch}
      figures={
        data && [
          { label: t('common.terms.phone'), value: formatPhone(data.phone) },
          {
            label: t('common.terms.creditLimit'),
            value: formatDollars(data.creditLimitUsd),
          },
        ]
      }
    >
      <QueryView query={query}>{(borrower) => <BorrowerRecords borrower={borrower} />}</QueryView>
    </Screen>
  );
}
