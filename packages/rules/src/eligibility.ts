import type { IsoDate } from './calendar';
import { isAmountAllowed } from './credit-limit';
import { findMissingSlots, type DocumentSlot } from './documents';
import { compareNames } from './names';

export const MIN_AGE_YEARS = 18;

export const ELIGIBILITY_QUESTIONS = [
  'hasNationalId',
  'hasIncome',
  'hasAbaAccount',
  'ownsPhone',
] as const;
export type EligibilityQuestion = (typeof ELIGIBILITY_QUESTIONS)[number];
export type EligibilityAnswers = Record<EligibilityQuestion, boolean> & { dob: IsoDate };
export type EligibilityCriterion = 'age' | EligibilityQuestion;

export type SubmissionProblem =
  | 'profile_missing'
  | 'under_age'
  | 'id_expired'
  | 'documents_missing'
  | 'name_mismatch'
  | 'phone_not_declared'
  | 'amount_out_of_range';

export interface Submission {
  profile: {
    fullName: string;
    dob: IsoDate;
    idExpiry: IsoDate;
    abaHolderName: string;
    phoneOwnDeclared: boolean;
  } | null;
  documents: readonly DocumentSlot[];
  amountUsd: number;
  creditLimitUsd: number;
}

/** Compares MM-DD as text, so a 29 February birthday falls on 1 March in a common year. */
export function calculateAge(dob: IsoDate, today: IsoDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  return today.slice(5) < dob.slice(5) ? yearCount - 1 : yearCount;
}

export function isAdult(dob: IsoDate, today: IsoDate): boolean {
  return calculateAge(dob, today) >= MIN_AGE_YEARS;
}

export function isIdExpired(idExpiry: IsoDate, today: IsoDate): boolean {
  return idExpiry <= today;
}

export function findFailedCriteria(
  answers: EligibilityAnswers,
  today: IsoDate,
): EligibilityCriterion[] {
  const failed = ELIGIBILITY_QUESTIONS.filter((question) => !answers[question]);
  return isAdult(answers.dob, today) ? failed : ['age', ...failed];
}

/** The first requirement that fails, in the order that the API documents. */
export function findSubmissionProblem(
  submission: Submission,
  today: IsoDate,
): SubmissionProblem | null {
  const { profile, documents, amountUsd, creditLimitUsd } = submission;
  if (!profile) return 'profile_missing';
  if (!isAdult(profile.dob, today)) return 'under_age';
  if (isIdExpired(profile.idExpiry, today)) return 'id_expired';
  if (findMissingSlots(documents, today).length > 0) return 'documents_missing';
  if (compareNames(profile.fullName, profile.abaHolderName) !== 'match') return 'name_mismatch';
  if (!profile.phoneOwnDeclared) return 'phone_not_declared';
  if (!isAmountAllowed(amountUsd, creditLimitUsd)) return 'amount_out_of_range';
  return null;
}
