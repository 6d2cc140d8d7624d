import type { Loan } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/detail-row';
import { Column, Row } from '@/components/ui/layout';
import { LoanStatusPill } from '@/components/ui/record-status';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

const FIGURE_LABELS = [
  ['balance', 'common.terms.balance'],
  ['payoffAmount', 'common.terms.payoff'],
  ['nextPaymentAmount', 'loan.nextPayment'],
  ['lateFeesTotal', 'loan.feesTotal'],
  ['refundDue', 'common.terms.refundDue'],
] as const;

/** The figures that a payment or correction would change, and the status that it would leave. */
export function LoanEffect({ before, after }: { before: Loan; after: Loan }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  // Before disbursement, a loan's figures are a quote for day 0 and not a debt.
  const isUndone = after.status === 'awaiting_disbursement';
  const changedFigures = FIGURE_LABELS.filter(([figure]) => before[figure] !== after[figure]);

  return (
    <Column gap="sm">
      {isUndone ? (
        <Text>{t('loan.nothingOwedAfter', { amount: formatAmount(before.balance) })}</Text>
      ) : (
        changedFigures.map(([figure, labelKey]) => (
          <DetailRow
            key={figure}
            label={t(labelKey)}
            value={`${formatAmount(before[figure])} → ${formatAmount(after[figure])}`}
          />
        ))
      )}
      <Row wrap justify="space-between">
        <Text color="muted">{t('loan.statusAfter')}</Text>
        <LoanStatusPill loan={after} />
      </Row>
    </Column>
  );
}
