import { zodResolver } from '@hookform/resolvers/zod';
import { routes, type Receipt } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { Text } from '@/components/ui/text';
import { useDismissReceipt } from '@/hooks/use-receipts';
import { ReceiptSummary } from './receipt-summary';

interface DismissReceiptSheetProps {
  receipt: Receipt;
  onDismissed: () => void;
  onClose: () => void;
}

export function DismissReceiptSheet({
  receipt,
  onDismissed,
  onClose,
}: DismissReceiptSheetProps): ReactNode {
  const { t } = useTranslation();
  const command = useDismissReceipt();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(routes.dismissReceipt.body),
    defaultValues: { bankTxnId: receipt.bankTxnId, reason: '' },
  });
  return (
    <ConfirmSheet
      title={t('statements.dismiss.title')}
      confirmLabel={t('statements.dismiss.action')}
      command={command}
      onConfirm={handleSubmit((body) => command.sendRequest({ body }, onDismissed))}
      onClose={onClose}
      isDirty={formState.isDirty}
    >
      <Card>
        <ReceiptSummary receipt={receipt} />
      </Card>
      <Text>{t('statements.dismiss.message')}</Text>
      <FormTextField
        control={control}
        name="reason"
        label={t('common.terms.reason')}
        hint={t('statements.dismiss.reasonHint')}
      />
    </ConfirmSheet>
  );
}
