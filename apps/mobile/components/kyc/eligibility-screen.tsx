import {
  findFailedCriteria,
  type EligibilityAnswers,
  type EligibilityCriterion,
} from '@ponleu/rules';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useProfile } from '@/hooks/use-kyc';
import { useKycDraft } from '@/hooks/use-kyc-draft';
import { useServerTime } from '@/hooks/use-server-time';
import { isEligible } from '@/lib/kyc/eligibility';
import { EligibilityForm } from './eligibility-form';
import { IneligibleScreen } from './ineligible-screen';

export function EligibilityScreen(): ReactNode {
  const { draft, updateDraft } = useKycDraft();
  const { data: profile } = useProfile();
  const { today } = useServerTime();
  const [failedCriteria, setFailedCriteria] = useState<EligibilityCriterion[]>([]);

  function checkAnswers(answers: EligibilityAnswers): void {
    const failed = findFailedCriteria(answers, today);
    if (failed.length > 0) return setFailedCriteria(failed);
    updateDraft(({ edits }) => ({
      edits: { ...edits, dob: answers.dob, phoneOwnDeclared: answers.ownsPhone },
      step: 'identity',
    }));
  }

  if (!draft.isHydrated) return null;
  const hasStartedWizard = draft.step !== null && isEligible(draft.eligibility, today);
  if (profile || hasStartedWizard) return <Redirect href="/kyc" />;
  if (failedCriteria.length > 0)
    return (
      <IneligibleScreen failedCriteria={failedCriteria} onBack={() => setFailedCriteria([])} />
    );
  return <EligibilityForm onSubmit={checkAnswers} />;
}
