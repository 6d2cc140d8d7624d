import type { Loan } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/detail-row';
import { HeroCard } from '@/components/ui/hero-card';
import { LoanStatusPill } from '@/components/ui/record-status';
import { useFormat } from '@/hooks/use-format';
import { LateFeesNote } from './late-fees-note';

/** The balance and what comes next. `children` are further rows or buttons. */
export function LoanHero({ loan, children }: { loan: Loan; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const badge = <LoanStatusPill loan={loan} />;
  if (loan.status === 'awaiting_disbursement') {
    return (
      <HeroCard label={t('loan.toBePaidOut')} amount={formatAmount(loan.principal)} badge={badge}>
        <DetailRow
          isOnDark
          label={t('common.terms.totalRepayable')}
          value={formatAmount(loan.totalRepayable)}
        />
        {children}
      </HeroCard>
    );
  }
  return (
    <HeroCard
      label={t('common.terms.balance')}
      amount={formatAmount(loan.balance)}
      badge={badge}
      note={<LateFeesNote loan={loan} />}
    >
      {loan.nextDueDate === null ? (
        <DetailRow isOnDark label={t('loan.paidTotal')} value={formatAmount(loan.paidTotal)} />
      ) : (
        <>
          <DetailRow
            isOnDark
            label={t(loan.daysPastDue > 0 ? 'loan.payNow' : 'loan.nextPayment')}
            value={formatAmount(loan.nextPaymentAmount)}
          />
          <DetailRow
            isOnDark
            label={t(loan.daysPastDue > 0 ? 'loan.dueSince' : 'common.terms.dueDate')}
            value={formatDate(loan.nextDueDate)}
          />
        </>
      )}
      {loan.settledOn !== null && (
        <DetailRow isOnDark label={t('loan.settledOn')} value={formatDate(loan.settledOn)} />
      )}
      {loan.refundDue !== '0.00' && (
        <DetailRow
          isOnDark
          label={t('common.terms.refundDue')}
          value={formatAmount(loan.refundDue)}
        />
      )}
      {children}
    </HeroCard>
  );
}
