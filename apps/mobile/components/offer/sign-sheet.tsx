import { zodResolver } from '@hookform/resolvers/zod';
import { formatNineDigits, routes, type Application, type Offer } from '@ponleu/contract';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DetailRow } from '@/components/ui/detail-row';
import { FormTextField } from '@/components/ui/form-text-field';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAcceptOffer } from '@/hooks/use-application';
import { useFormat } from '@/hooks/use-format';
import { getFieldError } from '@/lib/api/errors';

interface SignSheetProps {
  application: Application;
  offer: Offer;
  agreementSha256: string;
  onClose: () => void;
}

export function SignSheet({
  application,
  offer,
  agreementSha256,
  onClose,
}: SignSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const command = useAcceptOffer();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.acceptOffer.body),
    // The hash is fixed here, so a text that is refetched behind the sheet cannot be signed unseen.
    defaultValues: { signedName: '', agreementSha256 },
  });
  const signatureError = getFieldError(command.error, 'signedName');

  const signAgreement = handleSubmit((body) =>
    command.sendRequest(
      { params: { id: application.id }, body },
      () => void notificationAsync(NotificationFeedbackType.Success),
    ),
  );

  return (
    <ConfirmSheet
      title={t('offer.signTitle')}
      confirmLabel={t('offer.signConfirm', { amount: formatAmount(offer.principal) })}
      command={{ isPending: command.isPending, error: signatureError ? null : command.error }}
      onConfirm={() => void signAgreement()}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="signedName"
        label={t('offer.signatureLabel')}
        hint={t('offer.signatureHint', { name: application.fullName })}
        error={signatureError}
        onChange={signatureError ? command.clearError : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Column gap="sm">
        <DetailRow label={t('offer.youReceive')} value={formatAmount(offer.principal)} />
        <DetailRow
          label={t('calculator.payoutAccount')}
          value={formatNineDigits(offer.abaAccountNo)}
        />
        <DetailRow
          label={t('common.terms.term')}
          value={t('calculator.termOption', { months: offer.termMonths, days: offer.termDays })}
        />
        <DetailRow label={t('offer.youRepay')} value={formatAmount(offer.totalRepayable)} isTotal />
      </Column>
      <Text variant="small" color="muted">
        {t('offer.signNote')}
      </Text>
    </ConfirmSheet>
  );
}
