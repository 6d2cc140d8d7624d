import { recordAudit, type AuditInput } from '../audit/record-audit';
import type { MessageContent } from '../messages/message-content';
import { queueMessage } from '../messages/queue-message';
import type { Context } from '../platform/context';
import type { ApplicationRecord } from './tables';

interface ApplicationChange {
  patch: Partial<ApplicationRecord>;
  audit: Pick<AuditInput, 'action' | 'details'>;
  message?: MessageContent;
}

/** Writes a change to a locked application with its audit event and the borrower's message. */
export async function changeApplication(
  context: Context,
  application: ApplicationRecord,
  { patch, audit, message }: ApplicationChange,
): Promise<ApplicationRecord> {
  const { id, userId } = application;
  await Promise.all([
    context.stores.applications.updateApplication(id, patch),
    recordAudit(context, { ...audit, borrowerId: userId, applicationId: id }),
    message && queueMessage(context, { userId, subjectId: id, content: message }),
  ]);
  return { ...application, ...patch };
}
