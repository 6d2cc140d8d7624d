import type { Loan } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

/** Says how much of a hero card's amount is late fees. */
export function LateFeesNote({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  if (loan.lateFeesUnpaid === '0.00') return null;
  return (
    <Text variant="small" color="onDarkMuted">
      {t('loan.includesLateFees', { amount: formatAmount(loan.lateFeesUnpaid) })}
    </Text>
  );
}
