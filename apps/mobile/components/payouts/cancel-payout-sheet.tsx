import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useCancelLoan } from '@/hooks/use-payouts';
import { PayoutSummary, type PayoutSheetProps } from './payout-summary';

export function CancelPayoutSheet({ payout, onDone, onClose }: PayoutSheetProps): ReactNode {
  const { t } = useTranslation();
  const amount = useFormat().formatAmount(payout.principal);
  const command = useCancelLoan();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(routes.cancelLoan.body),
    defaultValues: { reason: '' },
  });
  const cancelLoan = handleSubmit((body) =>
    command.sendRequest({ params: { id: payout.loanId }, body }, () =>
      onDone(t('payouts.cancelled', { amount, name: payout.borrowerName })),
    ),
  );
  return (
    <ConfirmSheet
      title={t('payouts.cancelTitle')}
      confirmLabel={t('payouts.cancel')}
      onConfirm={() => void cancelLoan()}
      onClose={onClose}
      command={command}
      isDirty={formState.isDirty}
      isDestructive
    >
      <PayoutSummary payout={payout} />
      <FormTextField control={control} name="reason" label={t('common.terms.reason')} multiline />
      <Text color="muted">{t('payouts.cancelMessage')}</Text>
    </ConfirmSheet>
  );
}
