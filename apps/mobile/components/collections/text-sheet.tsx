import { zodResolver } from '@hookform/resolvers/zod';
import {
  contactBody,
  MESSAGE_WAITING_SMS,
  OVERDUE_NOTICE_BODY,
  renderText,
  type OverdueLoan,
} from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { RadioGroup } from '@/components/ui/choice';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { useLogContact } from '@/hooks/use-collections';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { OverdueSummary } from './overdue-summary';

const TEXT_CHANNELS = ['sms', 'in_app'] as const;

export function TextSheet({
  loan,
  onClose,
}: {
  loan: OverdueLoan;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatAmount } = useFormat();
  const command = useLogContact();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(contactBody),
    defaultValues: { channel: 'sms', note: '' },
  });
  const { field: channel } = useController({ control, name: 'channel' });
  const sendText = handleSubmit((body) =>
    command.sendRequest({ params: { id: loan.id }, body }, onClose),
  );
  return (
    <ConfirmSheet
      title={t('collections.textTitle')}
      confirmLabel={t('collections.confirmText')}
      onConfirm={() => void sendText()}
      onClose={onClose}
      command={command}
      isDirty={formState.dirtyFields.note === true}
    >
      <OverdueSummary loan={loan} />
      <RadioGroup
        label={t('collections.channelLabel')}
        options={TEXT_CHANNELS.map((value) => ({
          value,
          label: t(`collections.channels.${value}`),
        }))}
        value={channel.value}
        onChange={channel.onChange}
        isInline
      />
      <Banner
        tone="neutral"
        icon="inbox"
        title={t('collections.inboxPreview')}
        message={renderText(OVERDUE_NOTICE_BODY, language, {
          amount: formatAmount(loan.amountToClear),
        })}
      />
      {channel.value === 'sms' && (
        <Banner
          tone="neutral"
          icon="sms"
          title={t('collections.smsPreview')}
          message={MESSAGE_WAITING_SMS[language]}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('collections.noteLabel')}
        hint={t('collections.noteHint')}
      />
    </ConfirmSheet>
  );
}
