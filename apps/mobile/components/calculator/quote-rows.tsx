import { formatDecimal, formatUsd, type Quote } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/detail-row';
import { Divider } from '@/components/ui/layout';

/** Every cost and installment of a quote, as rows for a Card. */
export function QuoteRows({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DetailRow label={t('common.terms.principal')} value={formatUsd(quote.principalCents)} />
      <DetailRow label={t('common.terms.interest')} value={formatUsd(quote.interestCents)} />
      <DetailRow label={t('common.terms.serviceFee')} value={formatUsd(quote.serviceFeeCents)} />
      <DetailRow
        label={t('common.terms.totalRepayable')}
        value={formatUsd(quote.totalRepayableCents)}
        isTotal
      />
      <Divider />
      {quote.installments.map(({ seq, dueDay, amountDueCents }) => (
        <DetailRow
          key={seq}
          label={t('calculator.installment', { seq, day: dueDay })}
          value={formatUsd(amountDueCents)}
        />
      ))}
      <Divider />
      <DetailRow label={t('common.terms.totalCost')} value={formatUsd(quote.totalCostCents)} />
      <DetailRow label={t('common.terms.apr')} value={`${formatDecimal(quote.aprBps)}%`} />
    </>
  );
}
