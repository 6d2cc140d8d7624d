import type { Payout } from '@ponleu/contract';
import type { Command } from '@/hooks/use-command';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { useStaffCommand } from '@/hooks/use-staff-command';

export function usePayouts(): PagedQuery<Payout> {
  return usePagedQuery('listPayouts', {});
}

export function useClaimPayout(): Command<'claimPayout'> {
  return useStaffCommand('claimPayout');
}

export function useReleasePayout(): Command<'releasePayout'> {
  return useStaffCommand('releasePayout');
}

export function useRecordDisbursement(): Command<'recordDisbursement'> {
  return useStaffCommand('recordDisbursement');
}

export function useCancelLoan(): Command<'cancelLoan'> {
  return useStaffCommand('cancelLoan');
}
