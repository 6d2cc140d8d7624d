import { formatPhone } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { useFormat } from '@/hooks/use-format';
import { useLoanByPaymentRef } from '@/hooks/use-payments';

/** Names the borrower of a reference as soon as it is typed. */
export function LoanMatch({ paymentRef }: { paymentRef: string }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { data: loan, error } = useLoanByPaymentRef(paymentRef);
  if (!loan) return <ErrorBanner error={error} />;
  const status = t(`common.status.${loan.cancelledAt ? 'cancelled' : loan.status}`);
  const isRepaying = loan.nextDueDate !== null;
  return (
    <Banner
      tone={isRepaying ? 'success' : 'warning'}
      icon="person"
      title={`${loan.borrower.fullName} · ${formatPhone(loan.borrower.phone)}`}
      message={
        isRepaying
          ? t('payments.loanSummary', {
              status,
              next: formatAmount(loan.nextPaymentAmount),
              payoff: formatAmount(loan.payoffAmount),
            })
          : status
      }
    />
  );
}
