import { findReminder, getCambodiaDate, REMINDER_KINDS } from '@ponleu/rules';
import { loadSnapshots, type LoanSnapshot } from '../loans/snapshot';
import type { Context } from '../platform/context';
import type { UserRecord } from '../users/tables';
import type { MessageRecord } from './tables';

const EXPIRING_KINDS: ReadonlySet<string> = new Set([...REMINDER_KINDS, 'overdue_notice']);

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

/** The recipient of each message's SMS, by message ID. Omits stale ones and deleted accounts. */
export async function findSmsRecipients(
  context: Context,
  messages: readonly MessageRecord[],
): Promise<Map<string, UserRecord>> {
  const { stores } = context;
  const loanIds = messages
    .filter(({ content }) => EXPIRING_KINDS.has(content.kind))
    .map(({ subjectId }) => subjectId);
  const [users, loans] = await Promise.all([
    stores.users.findUsers(messages.map(({ userId }) => userId)),
    stores.loans.findLoans({ loanIds }),
  ]);
  const snapshots = await loadSnapshots(context, loans);

  const recipients = new Map<string, UserRecord>();
  for (const message of messages) {
    const user = users.find(({ id }) => id === message.userId);
    const snapshot = snapshots.find(({ loan }) => loan.id === message.subjectId);
    if (snapshot && isSmsStale(message, snapshot)) continue;
    if (user && !user.deletedAt) recipients.set(message.id, user);
  }
  return recipients;
}
