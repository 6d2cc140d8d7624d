import { profileBody, profileSchema, type Profile } from '@ponleu/contract';
import type { z } from 'zod';

export const WIZARD_STEPS = ['identity', 'income', 'bank', 'photos', 'review'] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

/** The profile's fields as they were typed. */
export type ProfileValues = z.output<typeof profileBody>;

export const identityFields = profileBody.pick({
  fullName: true,
  dob: true,
  idNumber: true,
  idExpiry: true,
  phoneOwnDeclared: true,
});
export const incomeFields = profileBody.pick({ employer: true, monthlyIncomeUsd: true });
export const bankFields = profileBody.pick({ abaAccountNo: true, abaHolderName: true });

const EMPTY_VALUES: ProfileValues = {
  fullName: '',
  dob: '',
  idNumber: '',
  idExpiry: '',
  employer: '',
  monthlyIncomeUsd: '',
  abaAccountNo: '',
  abaHolderName: '',
  phoneOwnDeclared: false,
};

/** A stored income may be one that the field refuses. The income step then asks for it again. */
const storedFields = profileBody.extend({ monthlyIncomeUsd: profileSchema.shape.monthlyIncomeUsd });

export function mergeProfileValues(
  profile: Profile | null,
  edits: Partial<ProfileValues>,
): ProfileValues {
  return { ...(profile ? storedFields.parse(profile) : EMPTY_VALUES), ...edits };
}

/** The bank step saves the profile, so unsaved edits keep the wizard from passing it. */
function findLastReachableStep(profile: Profile | null, edits: Partial<ProfileValues>): WizardStep {
  const values = mergeProfileValues(profile, edits);
  if (!identityFields.safeParse(values).success) return 'identity';
  if (!incomeFields.safeParse(values).success) return 'income';
  return Object.keys(edits).length > 0 ? 'bank' : 'review';
}

/** The step to show for `requestedStep`, which comes from a link or from the draft. */
export function resolveStep(
  requestedStep: string | null,
  profile: Profile | null,
  edits: Partial<ProfileValues>,
): WizardStep {
  const step = WIZARD_STEPS.find((name) => name === requestedStep) ?? 'photos';
  const lastStep = findLastReachableStep(profile, edits);
  return WIZARD_STEPS.indexOf(step) <= WIZARD_STEPS.indexOf(lastStep) ? step : lastStep;
}
