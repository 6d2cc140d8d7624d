import type { ListedNotice } from '@ponleu/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { PaymentBody } from '@/hooks/use-payments';

interface NoticeCardProps {
  notice: ListedNotice;
  onRecord: (initialValues: Partial<PaymentBody>) => void;
  onDismiss: (notice: ListedNotice) => void;
}

export const NoticeCard = memo(function NoticeCard({
  notice,
  onRecord,
  onDismiss,
}: NoticeCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormat();
  const { paymentRef, amount } = notice;
  return (
    <Card>
      <DetailRow isTotal label={notice.borrowerName} value={formatAmount(amount)} />
      <Text variant="small" color="muted">
        {t('payments.notices.sent', { paymentRef, time: formatDateTime(notice.createdAt) })}
      </Text>
      <Row wrap>
        <Button
          variant="secondary"
          label={t('payments.notices.record')}
          onPress={() => onRecord({ paymentRef, amount })}
        />
        <Button
          variant="text"
          label={t('payments.notices.dismiss')}
          onPress={() => onDismiss(notice)}
        />
      </Row>
    </Card>
  );
});
