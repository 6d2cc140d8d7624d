import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AllocationRows } from '@/components/loan/allocation-rows';
import { LoanEffect } from '@/components/loan/loan-effect';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Divider } from '@/components/ui/layout';
import { QueryFallback } from '@/components/ui/query-view';
import { useFormat } from '@/hooks/use-format';
import { useLoanByPaymentRef, usePaymentPreview, type PaymentBody } from '@/hooks/use-payments';
import { isClientError } from '@/lib/api/errors';

/** Whose loan a payment is for and what it would do, or why the server would refuse it. */
export function PaymentPreview({ payment: body }: { payment: PaymentBody }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const current = useLoanByPaymentRef(body.paymentRef);
  const preview = usePaymentPreview(body);
  if (isClientError(preview.error)) return <ErrorBanner error={preview.error} />;
  if (!preview.data) return <QueryFallback query={preview} />;
  if (!current.data) return <QueryFallback query={current} />;
  const { payment, loan } = preview.data;
  const similar = loan.payments.find(
    ({ id, amount, receivedOn, reversedAt }) =>
      id !== payment.id &&
      !reversedAt &&
      amount === payment.amount &&
      receivedOn === payment.receivedOn,
  );
  return (
    <>
      {similar && (
        <Banner
          tone="warning"
          icon="content-copy"
          message={t('payments.similarPayment', { bankTxnId: similar.bankTxnId })}
        />
      )}
      <Card title={current.data.borrower.fullName}>
        <DetailRow
          isTotal
          label={t('loan.entryKinds.payment')}
          value={formatAmount(payment.amount)}
        />
        <DetailRow label={t('payments.receivedOn')} value={formatDate(payment.receivedOn)} />
        <DetailRow label={t('common.terms.reference')} value={loan.paymentRef} />
        <DetailRow label={t('common.terms.bankTxnId')} value={body.bankTxnId} />
      </Card>
      <Card title={t('payments.effectTitle')}>
        <AllocationRows allocation={payment.allocation} />
        <Divider />
        <LoanEffect before={current.data} after={loan} />
      </Card>
    </>
  );
}
