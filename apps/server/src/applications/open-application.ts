import { getApplicationStatus, isApplicationOpen } from '@ponleu/rules';
import type { Context } from '../platform/context';
import type { ApplicationRecord } from './tables';

/** An offer that has expired is not open, whatever its stored status. */
export function isOpenAt(application: ApplicationRecord, now: Date): boolean {
  return isApplicationOpen(getApplicationStatus(application, now));
}

export async function findOpenApplication(
  { stores, now }: Context,
  userId: string,
): Promise<ApplicationRecord | undefined> {
  const applications = await stores.applications.findBorrowerApplications(userId);
  return applications.find((application) => isOpenAt(application, now));
}
