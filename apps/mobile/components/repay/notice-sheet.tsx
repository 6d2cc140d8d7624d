import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { AmountField } from '@/components/ui/transfer-fields';
import { useCreateNotice } from '@/hooks/use-notices';

interface NoticeSheetProps {
  loanId: string;
  amount: string;
  onClose: () => void;
}

export function NoticeSheet({ loanId, amount, onClose }: NoticeSheetProps): ReactNode {
  const { t } = useTranslation();
  const command = useCreateNotice();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.createNotice.body),
    defaultValues: { amount },
  });
  return (
    <ConfirmSheet
      title={t('repay.havePaid')}
      confirmLabel={t('repay.notice.confirm')}
      command={command}
      onClose={onClose}
      onConfirm={handleSubmit((body) =>
        command.sendRequest({ params: { id: loanId }, body }, onClose),
      )}
    >
      <AmountField control={control} name="amount" label={t('repay.notice.amount')} />
      <Text color="muted">{t('repay.notice.explanation')}</Text>
    </ConfirmSheet>
  );
}
