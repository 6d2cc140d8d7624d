import type { Offer, StaffApplication } from '@ponleu/contract';
import { presentApplication } from '../applications/present-application';
import type { ApplicationRecord } from '../applications/tables';
import type { Context } from '../platform/context';
import { getStaffName } from '../users/staff-name';

function omitAccountNo({
  abaAccountNo: _abaAccountNo,
  ...offer
}: Offer): StaffApplication['offer'] {
  return offer;
}

/** Adds each reviewer's name, with one query for all of them. */
export async function presentStaffApplications(
  { stores, now }: Context,
  records: readonly ApplicationRecord[],
): Promise<StaffApplication[]> {
  const [holidays, reviewers] = await Promise.all([
    stores.holidays.findHolidayDates(),
    stores.users.findUsers(records.flatMap(({ reviewerId }) => reviewerId ?? [])),
  ]);
  return records.map((record) => {
    const reviewer = reviewers.find(({ id }) => id === record.reviewerId);
    const application = presentApplication(record, holidays, now);
    return {
      ...application,
      offer: application.offer && omitAccountNo(application.offer),
      reviewerName: reviewer ? getStaffName(reviewer) : null,
    };
  });
}
