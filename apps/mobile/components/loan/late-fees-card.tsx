import type { Loan } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Divider } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

export function LateFeesCard({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  if (loan.lateFeeCharges.length === 0) return null;
  const hasSeveralLateInstallments = new Set(loan.lateFeeCharges.map(({ seq }) => seq)).size > 1;
  return (
    <Card title={t('common.terms.lateFees')}>
      {loan.lateFeeCharges.map(({ date, seq, amount }) => (
        <DetailRow
          key={`${date}-${seq}`}
          label={
            hasSeveralLateInstallments
              ? t('loan.feeOnInstallment', { date: formatDate(date), seq })
              : formatDate(date)
          }
          value={formatAmount(amount)}
        />
      ))}
      <Divider />
      <DetailRow isTotal label={t('loan.feesTotal')} value={formatAmount(loan.lateFeesTotal)} />
      <Text variant="small" color="muted">
        {t('loan.feeCap', { cap: formatAmount(loan.lateFeeRules.cap) })}
      </Text>
    </Card>
  );
}
