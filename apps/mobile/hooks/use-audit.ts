import type { AuditEvent } from '@ponleu/contract';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';

export function useAuditEvents(applicationId: string): PagedQuery<AuditEvent> {
  return usePagedQuery('listAuditEvents', { params: { id: applicationId } });
}
