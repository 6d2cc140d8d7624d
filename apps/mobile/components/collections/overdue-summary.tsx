import { formatPhone, type OverdueLoan } from '@ponleu/contract';
import { MAX_CONTACTS_PER_DAY } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { DetailRow } from '@/components/ui/detail-row';
import { Column, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

export function OverdueSummary({ loan }: { loan: OverdueLoan }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormat();
  const { borrower, paymentNotice } = loan;
  return (
    <Column gap="sm">
      <Column gap="none">
        <Row wrap justify="space-between" gap="xs">
          <Text variant="section">{borrower.fullName}</Text>
          <StatusPill
            tone="danger"
            label={t('collections.daysPastDue', { count: loan.daysPastDue })}
          />
        </Row>
        <Text variant="small" color="muted">
          {`${formatPhone(borrower.phone)} · ${t('common.terms.reference')} ${loan.paymentRef}`}
        </Text>
      </Column>
      <Column gap="none">
        <DetailRow
          isTotal
          label={t('collections.amountToClear')}
          value={formatAmount(loan.amountToClear)}
        />
        <DetailRow
          label={t('collections.contactsLeft')}
          value={t('collections.contactsLeftValue', {
            remaining: loan.contactsLeftToday,
            limit: MAX_CONTACTS_PER_DAY,
          })}
        />
      </Column>
      {paymentNotice && (
        <Banner
          tone="warning"
          icon="receipt-long"
          title={t('collections.paidNoticeTitle')}
          message={t('collections.paidNotice', {
            amount: formatAmount(paymentNotice.amount),
            time: formatDateTime(paymentNotice.createdAt),
          })}
        />
      )}
    </Column>
  );
}
