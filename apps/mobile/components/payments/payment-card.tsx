import type { ListedPayment } from '@ponleu/contract';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

export const PaymentCard = memo(function PaymentCard({
  payment,
}: {
  payment: ListedPayment;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  return (
    <LinkCard onPress={() => router.navigate(`/staff/loans/${payment.loanId}`)}>
      <Row wrap justify="space-between">
        <Text variant="strong">{payment.borrowerName}</Text>
        <Text variant="section" color={payment.reversedAt ? 'muted' : 'default'}>
          {formatAmount(payment.amount)}
        </Text>
      </Row>
      <Row wrap justify="space-between">
        <Text variant="small">
          {t('payments.receivedDate', { date: formatDate(payment.receivedOn) })}
        </Text>
        {payment.reversedAt !== null && (
          <StatusPill tone="warning" label={t('payments.reversed')} />
        )}
      </Row>
      <Text variant="small" color="muted">{`${payment.paymentRef} · ${payment.bankTxnId}`}</Text>
    </LinkCard>
  );
});
