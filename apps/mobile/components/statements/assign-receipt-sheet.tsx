import { dateField, type Receipt } from '@ponleu/contract';
import { parsePaymentRef } from '@ponleu/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentPreview } from '@/components/payments/payment-preview';
import { ReceivedDateField } from '@/components/payments/received-date-field';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { usePaymentPreview, useRecordPayment, type PaymentBody } from '@/hooks/use-payments';
import { isRefusal } from '@/lib/api/errors';
import { isPaymentRefMistyped } from '@/lib/payment-ref';
import { ReceiptSummary } from './receipt-summary';

function AssignButton({
  payment,
  onAssigned,
}: {
  payment: PaymentBody;
  onAssigned: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { data: effect } = usePaymentPreview(payment);
  const { sendRequest, isPending, error } = useRecordPayment();
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t('statements.assign.action')}
        onPress={() => sendRequest({ body: payment }, onAssigned)}
        disabled={!effect}
        isPending={isPending}
        needsConnection
      />
    </>
  );
}

/** Renders `children` if the payment's date is impossible for its loan. */
function IfDateRefused({
  payment,
  children,
}: {
  payment: PaymentBody;
  children: ReactNode;
}): ReactNode {
  return isRefusal(usePaymentPreview(payment).error, 'received_at_out_of_range') ? children : null;
}

interface AssignReceiptSheetProps {
  receipt: Receipt;
  initialPaymentRef: string;
  onAssigned: () => void;
  onClose: () => void;
}

export function AssignReceiptSheet({
  receipt,
  initialPaymentRef,
  onAssigned,
  onClose,
}: AssignReceiptSheetProps): ReactNode {
  const { t } = useTranslation();
  const [typedRef, setTypedRef] = useState(initialPaymentRef);
  const [chosenDate, setChosenDate] = useState('');
  const paymentRef = parsePaymentRef(typedRef);
  const buildPayment = (receivedAt: string | null | undefined): PaymentBody | null =>
    paymentRef && receivedAt
      ? { paymentRef, amount: receipt.amount, bankTxnId: receipt.bankTxnId, receivedAt }
      : null;
  const bankPayment = buildPayment(receipt.receivedAt);
  // The server uses a chosen date only where the bank's is impossible.
  const payment = buildPayment(dateField.safeParse(chosenDate).data) ?? bankPayment;
  const dateInput = (
    <ReceivedDateField value={chosenDate} onChange={setChosenDate} isInvalid={false} />
  );

  return (
    <Sheet
      title={t('statements.assign.title')}
      onClose={onClose}
      footer={
        payment ? (
          <AssignButton payment={payment} onAssigned={onAssigned} />
        ) : (
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        )
      }
    >
      <ReceiptSummary receipt={receipt} />
      <TextField
        label={t('common.terms.reference')}
        hint={paymentRef ? undefined : t('statements.assign.referenceHint')}
        error={isPaymentRefMistyped(typedRef) ? t('payments.mistypedRef') : undefined}
        value={typedRef}
        onChangeText={setTypedRef}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {receipt.receivedAt === null && dateInput}
      {bankPayment && <IfDateRefused payment={bankPayment}>{dateInput}</IfDateRefused>}
      {payment && <PaymentPreview payment={payment} />}
    </Sheet>
  );
}
