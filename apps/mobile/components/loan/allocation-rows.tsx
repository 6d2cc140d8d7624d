import type { Payment } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/detail-row';
import { useFormat } from '@/hooks/use-format';

/** What one payment paid. */
export function AllocationRows({ allocation }: Pick<Payment, 'allocation'>): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  if (!allocation) return null;
  return (
    <>
      {allocation.lateFees !== '0.00' && (
        <DetailRow label={t('common.terms.lateFees')} value={formatAmount(allocation.lateFees)} />
      )}
      {allocation.installments.map(({ seq, amount }) => (
        <DetailRow
          key={seq}
          label={t('common.terms.installment', { seq })}
          value={formatAmount(amount)}
        />
      ))}
      {allocation.overpaid !== '0.00' && (
        <DetailRow label={t('loan.overpaid')} value={formatAmount(allocation.overpaid)} />
      )}
    </>
  );
}
