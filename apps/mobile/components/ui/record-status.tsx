import type { ApplicationStatus, InstallmentStatus, LoanStatus } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import { StatusPill } from './status-pill';

type Status = ApplicationStatus | LoanStatus | InstallmentStatus | 'cancelled';

const statusTones: Record<Status, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  under_review: 'info',
  approved: 'success',
  declined: 'danger',
  offer_accepted: 'success',
  offer_declined: 'neutral',
  expired: 'neutral',
  awaiting_disbursement: 'warning',
  active: 'info',
  overdue: 'danger',
  paid_off: 'success',
  closed: 'neutral',
  cancelled: 'neutral',
  upcoming: 'neutral',
  due: 'info',
  grace: 'warning',
  late: 'danger',
  paid: 'success',
};

/** The pill for the status of an application or an installment. */
export function RecordStatus({ status }: { status: Status }): ReactNode {
  const { t } = useTranslation();
  return <StatusPill label={t(`common.status.${status}`)} tone={statusTones[status]} />;
}

export function LoanStatusPill({
  loan,
}: {
  loan: { status: LoanStatus; cancelledAt: string | null };
}): ReactNode {
  return <RecordStatus status={loan.cancelledAt ? 'cancelled' : loan.status} />;
}
