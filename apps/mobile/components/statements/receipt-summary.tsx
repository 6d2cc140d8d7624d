import { formatNineDigits, type Receipt } from '@ponleu/contract';
import { getCambodiaDate } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { CreditHeading } from './credit-heading';

/** What the bank statement says about a receipt. */
export function ReceiptSummary({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { receivedAt, senderAccountNo, remark } = receipt;
  const date =
    receivedAt === null
      ? t('statements.noDate')
      : formatDate(getCambodiaDate(new Date(receivedAt)));
  const account =
    senderAccountNo &&
    t('statements.receipts.account', { accountNo: formatNineDigits(senderAccountNo, '\u00a0') });
  return (
    <Column gap="xs">
      <CreditHeading
        title={receipt.senderName ?? t('statements.receipts.unknownSender')}
        credit={receipt}
        facts={[date, account, receipt.bankTxnId]}
      />
      {remark !== '' && <Text selectable>{t('statements.receipts.remark', { remark })}</Text>}
    </Column>
  );
}
