import { dateField } from '@ponleu/contract';
import { findFailedCriteria, type EligibilityAnswers, type IsoDate } from '@ponleu/rules';
import { z } from 'zod';

export const eligibilitySchema = z.object({
  dob: dateField,
  hasNationalId: z.boolean(),
  hasIncome: z.boolean(),
  hasAbaAccount: z.boolean(),
  ownsPhone: z.boolean(),
}) satisfies z.ZodType<EligibilityAnswers>;

export function isEligible(answers: Partial<EligibilityAnswers>, today: IsoDate): boolean {
  const parsed = eligibilitySchema.safeParse(answers);
  return parsed.success && findFailedCriteria(parsed.data, today).length === 0;
}
