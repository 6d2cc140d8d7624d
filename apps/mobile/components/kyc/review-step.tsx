import type { Profile } from '@ponleu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useKycDraft } from '@/hooks/use-kyc-draft';
import { ProfileSummary } from './profile-summary';
import { WizardFrame, type StepProps } from './wizard-frame';

export function ReviewStep({ profile, goToStep }: StepProps & { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { updateDraft } = useKycDraft();

  function finishWizard(): void {
    updateDraft({ step: null });
    // Returns to the calculator if it opened the wizard, and otherwise replaces the wizard with it.
    router.dismissTo('/apply');
  }

  return (
    <WizardFrame
      step="review"
      goToStep={goToStep}
      action={{ label: t('kyc.review.finish'), onPress: finishWizard }}
    >
      <Banner message={t('kyc.review.next')} />
      <ProfileSummary profile={profile} onEdit={goToStep} />
    </WizardFrame>
  );
}
