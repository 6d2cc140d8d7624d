import { FROZEN_FIELDS, type FrozenDetails, type Review } from '@ponleu/contract';
import { formatDecimal } from '@ponleu/rules';
import type { Identity } from '../borrowers/tables';

export function presentFrozenDetails(identity: Identity): FrozenDetails {
  return {
    fullName: identity.fullName,
    dob: identity.dob,
    idNumber: identity.idNumber,
    idExpiry: identity.idExpiry,
    employer: identity.employer,
    monthlyIncomeUsd: formatDecimal(identity.monthlyIncomeCents),
    abaAccountNo: identity.abaAccountNo,
    abaHolderName: identity.abaHolderName,
  };
}

export function listChanges(
  previous: Identity,
  current: Identity,
): NonNullable<Review['previous']>['changes'] {
  const before = presentFrozenDetails(previous);
  const after = presentFrozenDetails(current);
  const changedFields = FROZEN_FIELDS.filter((field) => before[field] !== after[field]);
  return changedFields.map((field) => ({ field, before: before[field], after: after[field] }));
}
