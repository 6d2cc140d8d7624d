import { findReminder, getCambodiaDate, REMINDER_KINDS } from '@ponleu/rules';
import { loadSnapshots, type LoanSnapshot } from '../loans/snapshot';
import type { Context } from '../platform/context';
import type { UserRecord } from '../users/tables';
import type { MessageRecord } from './tables';

const EXPIRING_KINDS: ReadonlySet<string> = new Set([...REMINDER_KINDS, 'overdue_notice']);

export interface PlannedSms {
  recipient: UserRecord;
  /** The messages that this one SMS announces. */
  messageIds: string[];
}

function isSmsStale({ content, createdAt }: MessageRecord, { loan, state }: LoanSnapshot): boolean {
  switch (content.kind) {
    case 'due_soon':
    case 'due_today':
    case 'grace_ending':
      return (
        findReminder(state, loan.pricing) !== content.kind || state.nextDueDate !== content.dueDate
      );
    case 'overdue_notice':
      return state.status !== 'overdue' || getCambodiaDate(createdAt) !== state.asOf;
    default:
      return false;
  }
}

/** One SMS for all of a borrower's messages. Omits stale messages and deleted accounts. */
export async function planSms(
  context: Context,
  messages: readonly MessageRecord[],
): Promise<PlannedSms[]> {
  const { stores } = context;
  const loanIds = messages
    .filter(({ content }) => EXPIRING_KINDS.has(content.kind))
    .map(({ subjectId }) => subjectId);
  const [users, loans] = await Promise.all([
    stores.users.findUsers(messages.map(({ userId }) => userId)),
    stores.loans.findLoans({ loanIds }),
  ]);
  const snapshots = await loadSnapshots(context, loans);

  const planned = new Map<string, PlannedSms>();
  for (const message of messages) {
    const recipient = users.find(({ id }) => id === message.userId);
    const snapshot = snapshots.find(({ loan }) => loan.id === message.subjectId);
    if (!recipient || recipient.deletedAt || (snapshot && isSmsStale(message, snapshot))) continue;
    // A collector's SMS is an entry in the contact log, so it is never merged with another.
    const key = message.content.kind === 'overdue_notice' ? message.id : recipient.id;
    const messageIds = [...(planned.get(key)?.messageIds ?? []), message.id];
    planned.set(key, { recipient, messageIds });
  }
  return [...planned.values()];
}
