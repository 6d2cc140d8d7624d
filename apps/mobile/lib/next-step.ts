import type { Home } from '@ponleu/contract';
import type { Href } from 'expo-router';
import { buildCaptureHref } from './kyc/capture-link';

export type NextStepKind =
  | 'start'
  | 'finishKyc'
  | 'apply'
  | 'declined'
  | 'underReview'
  | 'retake'
  | 'offer'
  | 'awaitingPayout';

interface NextStep {
  kind: NextStepKind;
  href: Href;
}

/** What a borrower should do or wait for next. Null while they are repaying a loan. */
export function findNextStep({
  loan,
  application,
  lastApplication,
  fullName,
  isKycComplete,
}: Home): NextStep | null {
  if (loan)
    return loan.status === 'awaiting_disbursement'
      ? { kind: 'awaitingPayout', href: `/loan/${loan.id}` }
      : null;
  if (application?.status === 'approved')
    return { kind: 'offer', href: `/offer/${application.id}` };
  const retake = application?.retakes[0];
  if (retake) return { kind: 'retake', href: buildCaptureHref(retake) };
  if (application) return { kind: 'underReview', href: `/application/${application.id}` };
  if (lastApplication?.status === 'declined')
    return { kind: 'declined', href: `/application/${lastApplication.id}` };
  if (fullName === null) return { kind: 'start', href: '/eligibility' };
  return isKycComplete ? { kind: 'apply', href: '/apply' } : { kind: 'finishKyc', href: '/kyc' };
}
