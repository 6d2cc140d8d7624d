import { zodResolver } from '@hookform/resolvers/zod';
import { dateField, routes } from '@ponleu/contract';
import { normalizePaymentRef, parsePaymentRef, PAYMENT_REF_LENGTH } from '@ponleu/rules';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardPrompt } from '@/components/ui/use-discard-prompt';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import { StepButtons } from '@/components/ui/step-buttons';
import { usePaymentPreview, useRecordPayment, type PaymentBody } from '@/hooks/use-payments';
import { LoanMatch } from './loan-match';
import { PaymentPreview } from './payment-preview';
import { ReceivedDateField } from './received-date-field';

const formSchema = routes.recordPayment.body.extend({ receivedAt: dateField });

interface ConfirmButtonsProps {
  payment: PaymentBody;
  onBack: () => void;
  onRecorded: () => void;
}

function ConfirmButtons({ payment, onBack, onRecorded }: ConfirmButtonsProps): ReactNode {
  const { t } = useTranslation();
  const preview = usePaymentPreview(payment);
  const command = useRecordPayment();
  return (
    <StepButtons
      onBack={onBack}
      error={command.error}
      label={t('payments.confirm')}
      onPress={() => command.sendRequest({ body: payment }, onRecorded)}
      disabled={!preview.data}
      isPending={command.isPending}
    />
  );
}

interface PaymentFormSheetProps {
  initialValues: Partial<PaymentBody>;
  onRecorded: () => void;
  onClose: () => void;
}

/** Two steps: the transfer's details, then its effect on the loan. */
export function PaymentFormSheet({
  initialValues,
  onRecorded,
  onClose,
}: PaymentFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const [payment, setPayment] = useState<PaymentBody | null>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { paymentRef: '', amount: '', bankTxnId: '', receivedAt: '', ...initialValues },
  });
  const { prompt, requestClose } = useDiscardPrompt(formState.isDirty, onClose);
  const typedRef = useWatch({ control, name: 'paymentRef' });
  const paymentRef = parsePaymentRef(typedRef);
  const isMistyped =
    paymentRef === null && normalizePaymentRef(typedRef).length >= PAYMENT_REF_LENGTH;

  if (prompt) {
    return (
      <Sheet title={t('payments.record')} onClose={requestClose}>
        {prompt}
      </Sheet>
    );
  }
  if (payment) {
    return (
      <Sheet
        title={t('payments.reviewTitle')}
        onClose={requestClose}
        footer={
          <ConfirmButtons
            payment={payment}
            onBack={() => setPayment(null)}
            onRecorded={onRecorded}
          />
        }
      >
        <PaymentPreview payment={payment} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('payments.record')}
      onClose={requestClose}
      footer={
        <Button
          label={t('payments.review')}
          onPress={handleSubmit((values) => setPayment(values))}
          needsConnection
        />
      }
    >
      <FormTextField
        control={control}
        name="paymentRef"
        label={t('common.terms.reference')}
        error={isMistyped ? t('payments.mistypedRef') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {paymentRef !== null && <LoanMatch paymentRef={paymentRef} />}
      <FormTextField
        control={control}
        name="amount"
        label={t('payments.amount')}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="bankTxnId"
        label={t('common.terms.bankTxnId')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="receivedAt"
        render={({ field, fieldState }) => (
          <ReceivedDateField
            value={field.value}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
          />
        )}
      />
    </Sheet>
  );
}
