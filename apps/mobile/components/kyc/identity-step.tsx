import { zodResolver } from '@hookform/resolvers/zod';
import { dateField } from '@ponleu/contract';
import { isAdult, isIdExpired, MIN_AGE_YEARS, parseIsoDate } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/choice';
import { DateField } from '@/components/ui/date-field';
import { FormTextField } from '@/components/ui/form-text-field';
import { Column } from '@/components/ui/layout';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useFormat } from '@/hooks/use-format';
import { useServerTime } from '@/hooks/use-server-time';
import { identityFields } from '@/lib/kyc/wizard-steps';
import { BirthDateField } from './birth-date-field';
import { WizardFrame, type FormStepProps } from './wizard-frame';

const PAST_EXPIRY_YEARS = 1;
const FUTURE_EXPIRY_YEARS = 20;

export function IdentityStep({ values, saveEdits, goToStep }: FormStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatFieldError } = useFormat();
  const { today } = useServerTime();
  const { control, handleSubmit } = useDraftForm(
    { resolver: zodResolver(identityFields), defaultValues: values },
    saveEdits,
  );
  const year = parseIsoDate(today).year();
  const isUnderAge = dateField.safeParse(values.dob).success && !isAdult(values.dob, today);
  const isExpired =
    dateField.safeParse(values.idExpiry).success && isIdExpired(values.idExpiry, today);
  const submitStep = handleSubmit(() => goToStep('income'));
  return (
    <WizardFrame
      step="identity"
      goToStep={goToStep}
      action={{
        onPress: () => void submitStep(),
        disabled: isUnderAge || isExpired || !values.phoneOwnDeclared,
      }}
    >
      <Card>
        <Column>
          <FormTextField
            control={control}
            name="fullName"
            label={t('common.profile.fullName')}
            hint={t('kyc.identity.nameHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="idNumber"
            label={t('common.profile.idNumber')}
            hint={t('kyc.identity.idNumberHint')}
            inputMode="numeric"
            autoComplete="off"
          />
          <Controller
            control={control}
            name="idExpiry"
            render={({ field, fieldState }) => (
              <DateField
                label={t('common.profile.idExpiry')}
                value={field.value}
                onChange={field.onChange}
                firstYear={year - PAST_EXPIRY_YEARS}
                lastYear={year + FUTURE_EXPIRY_YEARS}
                error={isExpired ? t('kyc.identity.idExpired') : formatFieldError(fieldState.error)}
              />
            )}
          />
          <Controller
            control={control}
            name="dob"
            render={({ field, fieldState }) => (
              <BirthDateField
                value={field.value}
                onChange={field.onChange}
                error={
                  isUnderAge
                    ? t('kyc.ineligible.reasons.age', { age: MIN_AGE_YEARS })
                    : formatFieldError(fieldState.error)
                }
              />
            )}
          />
          <Controller
            control={control}
            name="phoneOwnDeclared"
            render={({ field }) => (
              <Checkbox
                label={t('kyc.identity.ownPhone')}
                isChecked={field.value}
                onChange={field.onChange}
                error={field.value ? undefined : t('kyc.ineligible.reasons.ownsPhone')}
              />
            )}
          />
        </Column>
      </Card>
    </WizardFrame>
  );
}
