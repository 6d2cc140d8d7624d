import { getApplicationStatus, isApplicationOpen } from '@ponleu/rules';
import type { ApplicationRecord } from './tables';

/** An offer that has expired is not open, whatever its stored status. */
export function isOpenAt(application: ApplicationRecord, now: Date): boolean {
  return isApplicationOpen(getApplicationStatus(application, now));
}
