import type { Contact } from '@ponleu/contract';
import type { ContactRecord } from './tables';

export function presentContact(contact: ContactRecord): Contact {
  const { id, loanId, agentId, agentName, channel, note, outcome, at } = contact;
  return { id, loanId, agentId, agentName, channel, note, outcome, at: at.toISOString() };
}
