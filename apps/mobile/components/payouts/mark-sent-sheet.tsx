import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@ponleu/contract';
import { addDays, countDaysBetween, getCambodiaDate } from '@ponleu/rules';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Field } from '@/components/ui/field';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { BankTxnIdField } from '@/components/ui/transfer-fields';
import { useFormat } from '@/hooks/use-format';
import { useRecordDisbursement } from '@/hooks/use-payouts';
import { useServerTime } from '@/hooks/use-server-time';
import { PayoutSummary, type PayoutSheetProps } from './payout-summary';

const TODAY_OPTION = 'today';

export function MarkSentSheet({ payout, onDone, onClose }: PayoutSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const { today } = useServerTime();
  const command = useRecordDisbursement();
  const [sentOn, setSentOn] = useState(TODAY_OPTION);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(routes.recordDisbursement.body),
    defaultValues: { bankTxnId: '' },
  });
  const amount = formatAmount(payout.principal);
  const earlierDates = Array.from(
    { length: countDaysBetween(getCambodiaDate(new Date(payout.signedAt)), today) },
    (_, index) => addDays(today, -1 - index),
  );
  const markSent = handleSubmit(({ bankTxnId }) =>
    command.sendRequest(
      {
        params: { id: payout.loanId },
        body: { bankTxnId, sentAt: sentOn === TODAY_OPTION ? undefined : sentOn },
      },
      () => onDone(t('payouts.sent', { amount, name: payout.borrowerName })),
    ),
  );
  return (
    <ConfirmSheet
      title={t('payouts.markSent')}
      confirmLabel={t('payouts.confirmSent', { amount })}
      onConfirm={() => void markSent()}
      onClose={onClose}
      command={command}
      isDirty={formState.isDirty}
    >
      <PayoutSummary payout={payout} />
      <BankTxnIdField control={control} name="bankTxnId" hint={t('payouts.bankTxnHint')} />
      {earlierDates.length > 0 && (
        <Field label={t('payouts.sentOn')}>
          <Select
            label={t('payouts.sentOn')}
            options={[
              { value: TODAY_OPTION, label: t('payouts.today') },
              ...earlierDates.map((date) => ({ value: date, label: formatDate(date) })),
            ]}
            value={sentOn}
            onChange={setSentOn}
          />
        </Field>
      )}
      <Text color="muted">{t('payouts.markSentMessage')}</Text>
    </ConfirmSheet>
  );
}
