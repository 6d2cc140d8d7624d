import type { OwedRefund } from '@ponleu/contract';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ListScreen } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { useBackToMore } from '@/hooks/use-back-to-more';
import { useOwedRefunds } from '@/hooks/use-corrections';
import { useFormat } from '@/hooks/use-format';

const RefundCard = memo(function RefundCard({ refund }: { refund: OwedRefund }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const { loanId, paymentRef, settledOn } = refund;
  return (
    <LinkCard onPress={() => router.navigate(`/staff/loans/${loanId}`)}>
      <Row wrap justify="space-between">
        <Text variant="strong">{refund.borrowerName}</Text>
        <Text variant="section">{formatAmount(refund.refundDue)}</Text>
      </Row>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="label" color="muted">
          {paymentRef}
        </Text>
        {settledOn !== null && (
          <Text variant="small" color="muted">
            {t('loan.history.settled', { date: formatDate(settledOn) })}
          </Text>
        )}
      </Row>
    </LinkCard>
  );
});

export function RefundsScreen(): ReactNode {
  const { t } = useTranslation();
  const onBack = useBackToMore();
  const refunds = useOwedRefunds();
  return (
    <ListScreen
      header={{
        title: t('corrections.refunds.title'),
        subtitle: t('corrections.refunds.subtitle'),
        onBack,
      }}
      query={refunds}
      getKey={(refund) => refund.loanId}
      renderItem={(refund) => <RefundCard refund={refund} />}
      empty={{
        icon: 'currency-exchange',
        title: t('corrections.refunds.emptyTitle'),
        message: t('corrections.refunds.emptyMessage'),
      }}
    />
  );
}
