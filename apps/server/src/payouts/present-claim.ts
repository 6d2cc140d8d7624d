import type { Payout } from '@ponleu/contract';
import type { LoanRecord } from '../loans/tables';
import { getStaffName } from '../users/staff-name';
import type { UserRecord } from '../users/tables';

export function presentClaim(loan: LoanRecord, officers: readonly UserRecord[]): Payout['claim'] {
  const officer = officers.find(({ id }) => id === loan.claimedBy);
  if (!officer || !loan.claimedAt) return null;
  return {
    officerId: officer.id,
    officerName: getStaffName(officer),
    claimedAt: loan.claimedAt.toISOString(),
  };
}
