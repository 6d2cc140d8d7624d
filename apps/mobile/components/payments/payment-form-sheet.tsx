import { zodResolver } from '@hookform/resolvers/zod';
import { dateField, routes } from '@ponleu/contract';
import { parsePaymentRef } from '@ponleu/rules';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, BankTxnIdField } from '@/components/ui/transfer-fields';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import { StepButtons } from '@/components/ui/step-buttons';
import type { Command } from '@/hooks/use-command';
import { usePaymentPreview, useRecordPayment, type PaymentBody } from '@/hooks/use-payments';
import { isPaymentRefMistyped } from '@/lib/payment-ref';
import { LoanMatch } from './loan-match';
import { PaymentPreview } from './payment-preview';
import { ReceivedDateField } from './received-date-field';

const formSchema = routes.recordPayment.body.extend({ receivedAt: dateField });

interface ConfirmButtonsProps {
  payment: PaymentBody;
  command: Command<'recordPayment'>;
  onBack: () => void;
  onRecorded: () => void;
}

function ConfirmButtons({ payment, command, onBack, onRecorded }: ConfirmButtonsProps): ReactNode {
  const { t } = useTranslation();
  const preview = usePaymentPreview(payment);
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
  const command = useRecordPayment();
  const [payment, setPayment] = useState<PaymentBody | null>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { paymentRef: '', amount: '', bankTxnId: '', receivedAt: '', ...initialValues },
  });
  const typedRef = useWatch({ control, name: 'paymentRef' });
  const paymentRef = parsePaymentRef(typedRef);

  if (payment) {
    return (
      <Sheet
        title={t('payments.reviewTitle')}
        isDirty={formState.isDirty}
        onClose={onClose}
        footer={
          <ConfirmButtons
            payment={payment}
            command={command}
            onBack={() => {
              command.clearError();
              setPayment(null);
            }}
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
      isDirty={formState.isDirty}
      onClose={onClose}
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
        error={isPaymentRefMistyped(typedRef) ? t('payments.mistypedRef') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {paymentRef !== null && <LoanMatch paymentRef={paymentRef} />}
      <AmountField control={control} name="amount" label={t('payments.amount')} />
      <BankTxnIdField control={control} name="bankTxnId" />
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
