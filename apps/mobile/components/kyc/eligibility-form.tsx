import { zodResolver } from '@hookform/resolvers/zod';
import { ELIGIBILITY_QUESTIONS, type EligibilityAnswers } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RadioGroup } from '@/components/ui/choice';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useFormat } from '@/hooks/use-format';
import { useKycDraft } from '@/hooks/use-kyc-draft';
import { eligibilitySchema } from '@/lib/kyc/eligibility';
import { goBack } from '@/lib/navigation';
import { BirthDateField } from './birth-date-field';

export function EligibilityForm({
  onSubmit,
}: {
  onSubmit: (answers: EligibilityAnswers) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatFieldError } = useFormat();
  const { draft, updateDraft } = useKycDraft();
  const { control, handleSubmit, formState } = useDraftForm<EligibilityAnswers, EligibilityAnswers>(
    { resolver: zodResolver(eligibilitySchema), defaultValues: { dob: '', ...draft.eligibility } },
    (eligibility) => updateDraft({ eligibility }),
  );
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
  return (
    <Screen
      title={t('kyc.eligibility.title')}
      subtitle={t('kyc.eligibility.subtitle')}
      onBack={goBack}
      footer={
        <>
          {Object.keys(formState.errors).length > 0 && (
            <Text variant="small" color="danger" align="center">
              {t('kyc.eligibility.incomplete')}
            </Text>
          )}
          <Button label={t('common.continue')} onPress={() => void handleSubmit(onSubmit)()} />
        </>
      }
    >
      <Card>
        <Column gap="lg">
          <Controller
            control={control}
            name="dob"
            render={({ field, fieldState }) => (
              <BirthDateField
                value={field.value}
                onChange={field.onChange}
                error={formatFieldError(fieldState.error)}
              />
            )}
          />
          {ELIGIBILITY_QUESTIONS.map((question) => (
            <Controller
              key={question}
              control={control}
              name={question}
              render={({ field, fieldState }) => (
                <RadioGroup
                  label={t(`kyc.eligibility.questions.${question}`)}
                  options={options}
                  value={field.value}
                  onChange={field.onChange}
                  error={fieldState.error && t('kyc.eligibility.chooseAnswer')}
                  isInline
                />
              )}
            />
          ))}
        </Column>
      </Card>
      <Banner message={t('kyc.eligibility.noGuarantee')} />
    </Screen>
  );
}
