import type { Profile } from '@ponleu/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useKycDraft } from '@/hooks/use-kyc-draft';
import type { SlotState } from '@/lib/kyc/slot-states';
import { mergeProfileValues, resolveStep, type WizardStep } from '@/lib/kyc/wizard-steps';
import { BankStep } from './bank-step';
import { IdentityStep } from './identity-step';
import { IncomeStep } from './income-step';
import { PhotosStep } from './photos-step';
import { ReviewStep } from './review-step';
import type { FormStepProps } from './wizard-frame';

export function KycWizard({
  profile,
  states,
}: {
  profile: Profile | null;
  states: SlotState[];
}): ReactNode {
  const params = useLocalSearchParams<{ step?: string }>();
  const { draft, updateDraft } = useKycDraft();
  const [step, setStep] = useState(() =>
    resolveStep(params.step ?? draft.step, profile, draft.edits),
  );

  function goToStep(nextStep: WizardStep): void {
    setStep(nextStep);
    updateDraft({ step: nextStep });
    // Otherwise a reload in a browser would return to the linked step.
    if (params.step !== undefined) router.setParams({ step: undefined });
  }

  const formProps: FormStepProps = {
    values: mergeProfileValues(profile, draft.edits),
    saveEdits: (changes) => updateDraft(({ edits }) => ({ edits: { ...edits, ...changes }, step })),
    goToStep,
  };
  switch (step) {
    case 'identity':
      return <IdentityStep {...formProps} />;
    case 'income':
      return <IncomeStep {...formProps} />;
    case 'bank':
      return <BankStep {...formProps} />;
    case 'photos':
      return <PhotosStep states={states} goToStep={goToStep} />;
    case 'review':
      return profile && <ReviewStep profile={profile} goToStep={goToStep} />;
  }
}
