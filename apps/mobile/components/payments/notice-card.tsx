import type { ListedNotice } from '@ponleu/contract';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DetailRow } from '@/components/ui/detail-row';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useDismissNotice } from '@/hooks/use-notices';
import type { PaymentBody } from '@/hooks/use-payments';

function DismissSheet({
  notice,
  onClose,
}: {
  notice: ListedNotice;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const command = useDismissNotice();
  return (
    <ConfirmSheet
      title={t('payments.notices.dismissTitle')}
      confirmLabel={t('payments.notices.dismissConfirm')}
      command={command}
      onConfirm={() => command.sendRequest({ params: { id: notice.id } }, onClose)}
      onClose={onClose}
    >
      <Text>
        {t('payments.notices.dismissMessage', {
          name: notice.borrowerName,
          amount: formatAmount(notice.amount),
        })}
      </Text>
    </ConfirmSheet>
  );
}

interface NoticeCardProps {
  notice: ListedNotice;
  onRecord: (initialValues: Partial<PaymentBody>) => void;
}

export const NoticeCard = memo(function NoticeCard({
  notice,
  onRecord,
}: NoticeCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormat();
  const [isDismissing, setIsDismissing] = useState(false);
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
          onPress={() => setIsDismissing(true)}
        />
      </Row>
      {isDismissing && <DismissSheet notice={notice} onClose={() => setIsDismissing(false)} />}
    </Card>
  );
});
