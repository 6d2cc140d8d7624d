import type { Contact, RouteInput } from '@ponleu/contract';
import { recordAudit } from '../audit/record-audit';
import type { UserContext } from '../platform/context';
import { Refusal, requireFound } from '../platform/refusal';
import { presentContact } from './present-contact';

export async function recordCallOutcome(
  context: UserContext,
  { params, body: { outcome } }: RouteInput<'recordCallOutcome'>,
): Promise<Contact> {
  const { stores, actor } = context;
  const contact = await stores.collections.lockContact(params.id);
  if (contact?.agentId !== actor.id || contact.channel !== 'call') throw new Refusal('not_found');
  if (contact.outcome !== null) throw new Refusal('call_outcome_exists');

  const [loan] = await stores.loans.findLoans({ loanIds: [contact.loanId] });
  const { userId: borrowerId, applicationId } = requireFound(loan);
  await Promise.all([
    stores.collections.updateOutcome(contact.id, outcome),
    recordAudit(context, { action: 'call_outcome_recorded', borrowerId, applicationId }),
  ]);
  return presentContact({ ...contact, outcome });
}
