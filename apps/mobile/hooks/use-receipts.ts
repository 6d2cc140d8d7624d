import type { Receipt, ReceiptStatus } from '@ponleu/contract';
import { useCommand, type Command } from '@/hooks/use-command';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';

export function useReceipts(status: ReceiptStatus): PagedQuery<Receipt> {
  return usePagedQuery('listReceipts', { query: { status } });
}

export function useDismissReceipt(): Command<'dismissReceipt'> {
  return useCommand('dismissReceipt');
}
