import type { Installment, Loan } from '@ponleu/contract';
import { formatUsd, parseCents } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Column, Divider, Row } from '@/components/ui/layout';
import { RecordStatus } from '@/components/ui/record-status';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

function InstallmentRows({ installment }: { installment: Installment }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const { seq, dueDate, dueDay, amountDue, amountPaid, amountUnpaid, lateFee, status } =
    installment;
  const isPaidExactly = status === 'paid' && amountPaid === amountDue;
  const savedCents =
    status === 'paid' ? parseCents(amountDue) + parseCents(lateFee) - parseCents(amountPaid) : 0;
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Text variant="strong">{t('common.terms.installment', { seq })}</Text>
        <RecordStatus status={status} />
      </Row>
      <DetailRow
        label={dueDate ? formatDate(dueDate) : t('loan.dueAfterPayout', { day: dueDay })}
        value={formatAmount(amountDue)}
      />
      {lateFee !== '0.00' && (
        <DetailRow label={t('common.terms.lateFees')} value={formatAmount(lateFee)} />
      )}
      {amountPaid !== '0.00' && !isPaidExactly && (
        <DetailRow label={t('loan.paid')} value={formatAmount(amountPaid)} />
      )}
      {savedCents > 0 && (
        <DetailRow label={t('loan.interestSaved')} value={formatUsd(savedCents)} />
      )}
      {status !== 'paid' && amountUnpaid !== amountDue && (
        <DetailRow label={t('loan.leftToPay')} value={formatAmount(amountUnpaid)} />
      )}
    </Column>
  );
}

export function ScheduleCard({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  if (loan.installments.length === 0) return null;
  return (
    <Card title={t('common.terms.schedule')}>
      {loan.installments.map((installment) => (
        <Column key={installment.seq} gap="sm">
          <Divider />
          <InstallmentRows installment={installment} />
        </Column>
      ))}
    </Card>
  );
}
