import type { Message } from '@ponleu/contract';
import { useCommand, type Command } from '@/hooks/use-command';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';

/** Longer than a staff list's, because borrowers pay for their mobile data. */
export const BORROWER_POLL_INTERVAL_MS = 60_000;

export function useMessages(): PagedQuery<Message> {
  return usePagedQuery('listMessages', {}, { refetchInterval: BORROWER_POLL_INTERVAL_MS });
}

export function useMarkMessageRead(): Command<'markMessageRead'> {
  return useCommand('markMessageRead');
}

export function useMarkMessagesReadThrough(): Command<'markMessagesReadThrough'> {
  return useCommand('markMessagesReadThrough');
}
