import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Column } from '@/components/ui/layout';
import { useDraftForm } from '@/hooks/use-draft-form';
import { incomeFields } from '@/lib/kyc/wizard-steps';
import { WizardFrame, type FormStepProps } from './wizard-frame';

export function IncomeStep({ values, saveEdits, goToStep }: FormStepProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useDraftForm(
    { resolver: zodResolver(incomeFields), defaultValues: values },
    ({ employer, monthlyIncomeUsd }) =>
      saveEdits({ employer, monthlyIncomeUsd: String(monthlyIncomeUsd) }),
  );
  const submitStep = handleSubmit(() => goToStep('bank'));
  return (
    <WizardFrame step="income" goToStep={goToStep} action={{ onPress: () => void submitStep() }}>
      <Card>
        <Column>
          <FormTextField
            control={control}
            name="employer"
            label={t('common.profile.employer')}
            hint={t('kyc.income.employerHint')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="monthlyIncomeUsd"
            label={t('common.profile.monthlyIncomeUsd')}
            hint={t('kyc.income.incomeHint')}
            inputMode="decimal"
            autoComplete="off"
          />
        </Column>
      </Card>
    </WizardFrame>
  );
}
