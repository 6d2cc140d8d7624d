import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Stepper } from '@/components/ui/stepper';
import { useBackButton } from '@/hooks/use-back-button';
import { WIZARD_STEPS, type ProfileValues, type WizardStep } from '@/lib/kyc/wizard-steps';
import { goBack } from '@/lib/navigation';

export interface StepProps {
  goToStep: (step: WizardStep) => void;
}

export interface FormStepProps extends StepProps {
  values: ProfileValues;
  saveEdits: (edits: Partial<ProfileValues>) => void;
}

interface WizardFrameProps extends StepProps {
  step: WizardStep;
  /** The main button, labelled Continue by default. */
  action: Partial<ButtonProps> & Pick<ButtonProps, 'onPress'>;
  children: ReactNode;
}

export function WizardFrame({ step, goToStep, action, children }: WizardFrameProps): ReactNode {
  const { t } = useTranslation();
  const index = WIZARD_STEPS.indexOf(step);
  const previousStep = WIZARD_STEPS[index - 1];
  const stepBack = previousStep ? (): void => goToStep(previousStep) : goBack;
  useBackButton(stepBack);
  return (
    <Screen
      title={t(`kyc.${step}.title`)}
      subtitle={t(`kyc.${step}.subtitle`)}
      actions={<IconButton icon="close" label={t('kyc.finishLater')} onPress={goBack} isOnDark />}
      footer={
        <Row wrap align="stretch">
          <Button label={t('common.back')} variant="secondary" onPress={stepBack} fill />
          <Button label={t('common.continue')} fill {...action} />
        </Row>
      }
    >
      <Stepper stepCount={WIZARD_STEPS.length} currentIndex={index} />
      {children}
    </Screen>
  );
}
