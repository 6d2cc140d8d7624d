import type { Loan } from '@ponleu/contract';
import { getCambodiaDate } from '@ponleu/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ListScreen } from '@/components/ui/paged-list';
import { LoanStatusPill } from '@/components/ui/record-status';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLoanHistory } from '@/hooks/use-loans';

function LoanCard({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  return (
    <LinkCard onPress={() => router.navigate(`/loan/${loan.id}`)}>
      <Row wrap justify="space-between">
        <Text variant="section">{formatAmount(loan.principal)}</Text>
        <LoanStatusPill loan={loan} />
      </Row>
      <Text variant="small" color="muted">
        {t('loan.history.signed', {
          term: t('common.months', { count: loan.termMonths }),
          date: formatDate(getCambodiaDate(new Date(loan.signedAt))),
        })}
      </Text>
      {loan.nextDueDate !== null && (
        <Text variant="small">
          {t('loan.history.balance', { amount: formatAmount(loan.balance) })}
        </Text>
      )}
      {loan.settledOn !== null && (
        <Text variant="small">
          {t('loan.history.settled', { date: formatDate(loan.settledOn) })}
        </Text>
      )}
    </LinkCard>
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const loans = useLoanHistory();
  return (
    <ListScreen
      header={{ title: t('loan.history.title'), subtitle: t('loan.history.subtitle') }}
      query={loans}
      getKey={(loan) => loan.id}
      renderItem={(loan) => <LoanCard loan={loan} />}
      empty={{
        icon: 'history',
        title: t('loan.history.emptyTitle'),
        message: t('loan.history.emptyMessage'),
      }}
    />
  );
}
