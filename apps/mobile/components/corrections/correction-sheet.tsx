import { zodResolver } from '@hookform/resolvers/zod';
import { routes, type Loan } from '@ponleu/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '@/components/ui/button';
import { DetailRow } from '@/components/ui/detail-row';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { AmountField, BankTxnIdField } from '@/components/ui/transfer-fields';
import { useCommand } from '@/hooks/use-command';
import type { CorrectionBody } from '@/hooks/use-corrections';
import { useFormat } from '@/hooks/use-format';
import type { Correction } from './correction';
import { CorrectionReview, ReviewButtons } from './correction-review';
import { RefundAccount } from './refund-account';

type FormValues = Omit<CorrectionBody, 'amount'> & { amount?: string | number };

interface CorrectionSheetProps {
  loan: Loan;
  correction: Correction;
  onSuccess: () => void;
  onClose: () => void;
}

/** Two steps: the correction's details, then its effect on the loan. */
export function CorrectionSheet({
  loan,
  correction,
  onSuccess,
  onClose,
}: CorrectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { kind, routeName, amount } = correction;
  // Held across both steps, so that going back after a lost reply keeps the Idempotency-Key.
  const command = useCommand(routeName);
  const [body, setBody] = useState<CorrectionBody | null>(null);
  const schema: z.ZodType<CorrectionBody, FormValues> = routes[routeName].body;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount, bankTxnId: '', reason: '' },
  });
  const sheetProps = {
    title: t(`corrections.kinds.${kind}.title`),
    isDirty: formState.isDirty,
    onClose,
  };

  if (body) {
    const returnToForm = (): void => {
      command.clearError();
      setBody(null);
    };
    return (
      <Sheet
        {...sheetProps}
        footer={
          <ReviewButtons
            correction={correction}
            body={body}
            command={command}
            onBack={returnToForm}
            onSuccess={onSuccess}
          />
        }
      >
        <CorrectionReview loanId={loan.id} correction={correction} body={body} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          label={t('corrections.review')}
          onPress={handleSubmit((values) => setBody(values))}
          needsConnection
        />
      }
    >
      <Text color="muted">{t(`corrections.kinds.${kind}.explanation`)}</Text>
      {kind === 'refund' && <RefundAccount applicationId={loan.applicationId} />}
      {kind === 'refund' || kind === 'waiver' ? (
        <AmountField
          control={control}
          name="amount"
          label={t('corrections.amountLabel')}
          hint={t('corrections.amountHint', { amount: formatAmount(amount) })}
        />
      ) : (
        <DetailRow isTotal label={t('common.terms.amount')} value={formatAmount(amount)} />
      )}
      {kind === 'refund' && <BankTxnIdField control={control} name="bankTxnId" />}
      <FormTextField
        control={control}
        name="reason"
        label={t('common.terms.reason')}
        hint={t('corrections.reasonHint')}
        multiline
      />
    </Sheet>
  );
}
