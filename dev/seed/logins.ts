import type { Role } from '@ponleu/contract';

export interface Login {
  label: string;
  role: Role;
  phone: string;
}

/** The made-up people of the seed. */
export const LOGINS = {
  officer: { label: 'Sample Officer One', role: 'officer', phone: '+85512900101' },
  secondOfficer: { label: 'Sample Officer Two', role: 'officer', phone: '+85512900102' },
  collector: { label: 'Sample Collector One', role: 'collector', phone: '+85512900201' },
  secondCollector: { label: 'Sample Collector Two', role: 'collector', phone: '+85512900202' },
  newcomer: { label: 'New', role: 'borrower', phone: '+85512900001' },
  ready: { label: 'Ready to apply', role: 'borrower', phone: '+85512900002' },
  underReview: { label: 'Under review', role: 'borrower', phone: '+85512900003' },
  offered: { label: 'Offer waiting', role: 'borrower', phone: '+85512900004' },
  active: { label: 'Active', role: 'borrower', phone: '+85512900005' },
  inGrace: { label: 'In grace', role: 'borrower', phone: '+85512900006' },
  overdue: { label: 'Overdue', role: 'borrower', phone: '+85512900007' },
  paidOff: { label: 'Paid off, US$100 limit', role: 'borrower', phone: '+85512900008' },
  flagged: { label: 'Flagged application', role: 'borrower', phone: '+85512900009' },
  signed: { label: 'Awaiting payout', role: 'borrower', phone: '+85512900010' },
  declined: { label: 'Declined', role: 'borrower', phone: '+85512900011' },
  capped: { label: 'Late fees at their cap', role: 'borrower', phone: '+85512900012' },
} as const satisfies Record<string, Login>;
