import type { AuditAction } from '@ponleu/contract';
import type { Context } from '../platform/context';
import { generateId } from '../platform/ids';
import type { AuditDetails, AuditRecord } from './tables';

export interface AuditInput {
  action: AuditAction;
  borrowerId?: string;
  applicationId?: string;
  details?: AuditDetails;
}

export function createAuditRecord(
  { actor, now }: Pick<Context, 'actor' | 'now'>,
  input: AuditInput,
): AuditRecord {
  return {
    id: generateId(),
    at: now,
    actorId: actor?.id ?? null,
    action: input.action,
    borrowerId: input.borrowerId ?? null,
    applicationId: input.applicationId ?? null,
    details: input.details ?? {},
  };
}

export function recordAudit(context: Context, input: AuditInput): Promise<void> {
  return context.stores.audit.insertEvents([createAuditRecord(context, input)]);
}
