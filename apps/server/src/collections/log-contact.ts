import { formatDateTime, localizeValue, type Contact, type RouteInput } from '@ponleu/contract';
import { findContactBlock, getStartOfDay } from '@ponleu/rules';
import { recordAudit } from '../audit/record-audit';
import { findSnapshot, type LoanSnapshot } from '../loans/snapshot';
import { createMessageRecord } from '../messages/queue-message';
import type { UserContext } from '../platform/context';
import { generateId } from '../platform/ids';
import { Refusal, requireFound } from '../platform/refusal';
import { getStaffName } from '../users/staff-name';
import { presentContact } from './present-contact';
import type { ContactRecord } from './tables';

/** Holds the borrower's lock until the transaction ends, so agents who act at once are counted in turn. */
async function checkContactAllowed(
  { stores, now, today }: UserContext,
  { loan, state }: LoanSnapshot,
): Promise<void> {
  if (state.status !== 'overdue') throw new Refusal('loan_not_overdue');
  const borrower = requireFound(await stores.users.lockUser(loan.userId));
  if (borrower.deletedAt) throw new Refusal('borrower_deleted');
  const contactsToday = await stores.collections.findContactsSince(
    [borrower.id],
    getStartOfDay(today),
  );
  const block = findContactBlock(now, contactsToday.length);
  if (block) {
    throw new Refusal(block.reason, {
      values: { time: localizeValue(block.allowedAt, formatDateTime) },
    });
  }
}

function queueOverdueNotice(
  context: UserContext,
  { loan, state }: LoanSnapshot,
  channel: 'sms' | 'in_app',
): Promise<void> {
  const message = createMessageRecord(context, {
    userId: loan.userId,
    subjectId: loan.id,
    content: { kind: 'overdue_notice', amountCents: state.nextPaymentCents },
  });
  return context.stores.messages.insertMessages([
    channel === 'sms' ? message : { ...message, smsDueAt: null },
  ]);
}

export async function logContact(
  context: UserContext,
  { params, body }: RouteInput<'logContact'>,
): Promise<Contact> {
  const { stores, actor, now } = context;
  const { channel } = body;
  const snapshot = requireFound(await findSnapshot(context, { loanIds: [params.id] }));
  await checkContactAllowed(context, snapshot);

  const { id: loanId, userId: borrowerId, applicationId } = snapshot.loan;
  const contact: ContactRecord = {
    id: generateId(),
    loanId,
    borrowerId,
    agentId: actor.id,
    agentName: getStaffName(requireFound(await stores.users.findUser(actor.id))),
    channel,
    note: body.note ?? '',
    outcome: null,
    at: now,
  };
  await Promise.all([
    stores.collections.insertContact(contact),
    recordAudit(context, {
      action: 'contact_logged',
      borrowerId,
      applicationId,
      details: { channel },
    }),
  ]);
  if (channel !== 'call') await queueOverdueNotice(context, snapshot, channel);
  return presentContact(contact);
}
