import type { Loan } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useFormat } from '@/hooks/use-format';

/** Tells a borrower who is past a due date what to pay, and when the next fee would come. */
export function LatenessBanner({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  if (loan.daysPastDue === 0) return null;
  const isOverdue = loan.status === 'overdue';
  const amount = formatAmount(loan.nextPaymentAmount);
  const { nextLateFee } = loan;
  const message = nextLateFee
    ? t(isOverdue ? 'loan.lateness.nextFee' : 'loan.lateness.firstFee', {
        amount,
        fee: formatAmount(nextLateFee.amount),
        date: formatDate(nextLateFee.date),
      })
    : t('loan.lateness.capReached', { amount });
  return (
    <Banner
      tone={isOverdue ? 'danger' : 'warning'}
      title={
        isOverdue
          ? t('loan.lateness.overdueTitle', { days: t('common.days', { count: loan.daysPastDue }) })
          : t('loan.lateness.graceTitle')
      }
      message={message}
    />
  );
}
