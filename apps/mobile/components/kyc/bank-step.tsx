import { zodResolver } from '@hookform/resolvers/zod';
import { compareNames, normalizeName } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Column } from '@/components/ui/layout';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useSaveProfile } from '@/hooks/use-kyc';
import { useKycDraft } from '@/hooks/use-kyc-draft';
import { bankFields } from '@/lib/kyc/wizard-steps';
import { WizardFrame, type FormStepProps } from './wizard-frame';

export function BankStep({ values, saveEdits, goToStep }: FormStepProps): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = useKycDraft();
  const saveProfile = useSaveProfile();
  const {
    control,
    handleSubmit,
    formState: { isSubmitted, touchedFields },
  } = useDraftForm({ resolver: zodResolver(bankFields), defaultValues: values }, saveEdits);
  const hasEdits = Object.keys(draft.edits).length > 0;
  const comparison = compareNames(values.fullName, values.abaHolderName);
  // A correct name that is only half typed is not yet a mismatch.
  const isStillTyping =
    !isSubmitted &&
    !touchedFields.abaHolderName &&
    normalizeName(values.fullName).startsWith(normalizeName(values.abaHolderName));
  const submitStep = handleSubmit(() => {
    if (comparison !== 'match') return;
    if (!hasEdits) return goToStep('photos');
    saveProfile.sendRequest({ body: values }, () => {
      updateDraft({ edits: {} });
      goToStep('photos');
    });
  });
  return (
    <WizardFrame
      step="bank"
      goToStep={goToStep}
      action={{
        onPress: () => void submitStep(),
        isPending: saveProfile.isPending,
        needsConnection: hasEdits,
      }}
    >
      <ErrorBanner error={saveProfile.error} />
      <Card>
        <Column>
          <FormTextField
            control={control}
            name="abaAccountNo"
            label={t('common.profile.abaAccountNo')}
            hint={t('kyc.bank.accountHint')}
            inputMode="numeric"
            autoComplete="off"
            readOnly={saveProfile.isPending}
          />
          <FormTextField
            control={control}
            name="abaHolderName"
            label={t('common.profile.abaHolderName')}
            hint={t('kyc.bank.holderHint')}
            error={
              comparison === 'match' || isStillTyping
                ? undefined
                : t(`kyc.bank.${comparison}`, { name: values.fullName })
            }
            autoCapitalize="characters"
            autoCorrect={false}
            readOnly={saveProfile.isPending}
          />
        </Column>
      </Card>
      <Banner icon="lock-outline" message={t('kyc.bank.notice')} />
    </WizardFrame>
  );
}
