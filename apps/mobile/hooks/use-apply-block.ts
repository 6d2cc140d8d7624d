import type { Home } from '@ponleu/contract';
import { findSubmissionProblem, MIN_LOAN_USD, type SubmissionProblem } from '@ponleu/rules';
import type { Href } from 'expo-router';
import { useDocuments, useProfile } from '@/hooks/use-kyc';

type KycProblem = Exclude<SubmissionProblem, 'amount_out_of_range'>;

export interface ApplyBlock {
  reason: 'application_open' | 'loan_unsettled' | KycProblem;
  /** The screen of the cause. */
  href: Href;
}

const HREFS_BY_PROBLEM: Record<KycProblem, Href> = {
  profile_missing: '/eligibility',
  under_age: '/kyc?step=identity',
  id_expired: '/kyc?step=identity',
  documents_missing: '/kyc?step=photos',
  name_mismatch: '/kyc?step=bank',
  phone_not_declared: '/kyc?step=identity',
};

/** Why the borrower cannot apply. Also null while that is unknown: the server checks again. */
export function useApplyBlock(home: Home | undefined): ApplyBlock | null {
  const profile = useProfile().data;
  const documents = useDocuments().data?.items;
  if (!home) return null;
  const { application, loan, creditLimitUsd, today } = home;
  if (application) return { reason: 'application_open', href: `/application/${application.id}` };
  if (loan) return { reason: 'loan_unsettled', href: `/loan/${loan.id}` };
  if (profile === undefined || documents === undefined) return null;
  const submission = { profile, documents, amountUsd: MIN_LOAN_USD, creditLimitUsd };
  const problem = findSubmissionProblem(submission, today);
  if (problem === null || problem === 'amount_out_of_range') return null;
  return { reason: problem, href: HREFS_BY_PROBLEM[problem] };
}
