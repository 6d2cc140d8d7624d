import type { Loan } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Divider } from '@/components/ui/layout';
import { useFormat } from '@/hooks/use-format';

/** The terms as they were signed. `children` are further rows or buttons. */
export function LoanTermsCard({ loan, children }: { loan: Loan; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormat();
  return (
    <Card title={t('loan.signedTerms')}>
      <DetailRow label={t('common.terms.principal')} value={formatAmount(loan.principal)} />
      <DetailRow label={t('common.terms.interest')} value={formatAmount(loan.interestTotal)} />
      <DetailRow label={t('common.terms.serviceFee')} value={formatAmount(loan.serviceFee)} />
      <DetailRow
        isTotal
        label={t('common.terms.totalRepayable')}
        value={formatAmount(loan.totalRepayable)}
      />
      <Divider />
      <DetailRow label={t('common.terms.apr')} value={`${loan.aprPct}%`} />
      <DetailRow
        label={t('common.terms.term')}
        value={t('common.days', { count: loan.termDays })}
      />
      <DetailRow label={t('common.terms.reference')} value={loan.paymentRef} />
      <DetailRow label={t('loan.signedAt')} value={formatDateTime(loan.signedAt)} />
      {loan.disbursedAt !== null && (
        <DetailRow label={t('loan.disbursedAt')} value={formatDateTime(loan.disbursedAt)} />
      )}
      {children}
    </Card>
  );
}
