import type { Contact, OverdueLoan } from '@ponleu/contract';
import type { Command } from '@/hooks/use-command';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { useStaffCommand } from '@/hooks/use-staff-command';

const CONTACT_PAGE_SIZE = 20;

export function useOverdueLoans(): PagedQuery<OverdueLoan> {
  return usePagedQuery('listOverdueLoans', {});
}

export function useContacts(loanId: string): PagedQuery<Contact> {
  return usePagedQuery('listContacts', {
    params: { id: loanId },
    query: { limit: CONTACT_PAGE_SIZE },
  });
}

export function useLogContact(): Command<'logContact'> {
  return useStaffCommand('logContact');
}

export function useRecordCallOutcome(): Command<'recordCallOutcome'> {
  return useStaffCommand('recordCallOutcome');
}
