import { zodResolver } from '@hookform/resolvers/zod';
import { callOutcomeBody, formatPhone, type OverdueLoan } from '@ponleu/contract';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { useLogContact, useRecordCallOutcome } from '@/hooks/use-collections';
import { OverdueSummary } from './overdue-summary';

/** Logs the call, opens the dialler only once the server has allowed it, then asks for the outcome. */
export function CallSheet({
  loan,
  onClose,
}: {
  loan: OverdueLoan;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const logContact = useLogContact();
  const recordOutcome = useRecordCallOutcome();
  const [contactId, setContactId] = useState<string | null>(null);
  const {
    control,
    formState: { isDirty },
    handleSubmit,
  } = useForm({ resolver: zodResolver(callOutcomeBody), defaultValues: { outcome: '' } });
  const { phone } = loan.borrower;

  function startCall(): void {
    logContact.sendRequest({ params: { id: loan.id }, body: { channel: 'call' } }, (contact) => {
      setContactId(contact.id);
      // This rejects on a device with no dialler. The next step shows the number to call.
      openURL(`tel:${phone}`).catch(() => undefined);
    });
  }

  if (contactId === null) {
    return (
      <ConfirmSheet
        title={t('collections.callTitle')}
        confirmLabel={t('collections.confirmCall')}
        onConfirm={startCall}
        onClose={onClose}
        command={logContact}
      >
        <OverdueSummary loan={loan} />
        <Banner icon="record-voice-over" message={t('collections.callAdvice')} />
      </ConfirmSheet>
    );
  }

  const saveOutcome = handleSubmit((body) =>
    recordOutcome.sendRequest({ params: { id: contactId }, body }, onClose),
  );
  return (
    <ConfirmSheet
      title={t('collections.callLoggedTitle')}
      confirmLabel={t('collections.saveOutcome')}
      onConfirm={() => void saveOutcome()}
      onClose={onClose}
      command={recordOutcome}
      isDirty={isDirty}
    >
      <OverdueSummary loan={loan} />
      <Banner icon="call" title={formatPhone(phone)} message={t('collections.callLogged')} />
      <FormTextField
        control={control}
        name="outcome"
        label={t('collections.outcomeLabel')}
        hint={t('collections.outcomeHint')}
        multiline
      />
    </ConfirmSheet>
  );
}
