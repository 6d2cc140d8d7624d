import type { Contact, OverdueLoan } from '@ponleu/contract';
import { useCommand, type Command } from '@/hooks/use-command';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';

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
  return useCommand('logContact');
}

export function useRecordCallOutcome(): Command<'recordCallOutcome'> {
  return useCommand('recordCallOutcome');
}
