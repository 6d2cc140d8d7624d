import type { Payout } from '@ponleu/contract';
import { useCommand, type Command } from '@/hooks/use-command';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';

export function usePayouts(): PagedQuery<Payout> {
  return usePagedQuery('listPayouts', {});
}

export function useClaimPayout(): Command<'claimPayout'> {
  return useCommand('claimPayout');
}

export function useReleasePayout(): Command<'releasePayout'> {
  return useCommand('releasePayout');
}

export function useRecordDisbursement(): Command<'recordDisbursement'> {
  return useCommand('recordDisbursement');
}

export function useCancelLoan(): Command<'cancelLoan'> {
  return useCommand('cancelLoan');
}
