import { formatNineDigits, type PayTo } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '@/components/ui/card';
import { CopyRow } from '@/components/ui/copy-row';
import { Column, Divider } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

interface TransferCardProps {
  payTo: PayTo;
  amount: string;
  paymentRef: string;
}

export function TransferCard({ payTo, amount, paymentRef }: TransferCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  return (
    <Card title={t('repay.transferTitle')}>
      <CopyRow
        label={t('repay.account')}
        value={formatNineDigits(payTo.accountNo)}
        copyValue={payTo.accountNo}
      />
      <Text variant="small" color="muted">
        {t('repay.accountName', { name: payTo.accountName })}
      </Text>
      <Divider />
      <CopyRow label={t('common.terms.amount')} value={formatAmount(amount)} copyValue={amount} />
      <Divider />
      <CopyRow label={t('common.terms.reference')} value={paymentRef} />
      <Text variant="small" color="muted">
        {t('repay.referenceHint')}
      </Text>
      {payTo.khqr !== null && (
        <>
          <Divider />
          <Column align="center" accessible role="img" aria-label={t('repay.khqrLabel')}>
            <QRCode value={payTo.khqr} size={216} quietZone={16} />
          </Column>
          <Text variant="small" color="muted" align="center">
            {t('repay.khqrHint')}
          </Text>
        </>
      )}
    </Card>
  );
}
