import type { Contact, Page, RouteInput } from '@ponleu/contract';
import type { UserContext } from '../platform/context';
import { loadPage, mapPage } from '../platform/pagination';
import { requireFound } from '../platform/refusal';
import { presentContact } from './present-contact';
import { getContactPageKey } from './store';

export async function listContacts(
  { stores }: UserContext,
  { params, query }: RouteInput<'listContacts'>,
): Promise<Page<Contact>> {
  const [loan] = await stores.loans.findLoans({ loanIds: [params.id] });
  const loanId = requireFound(loan).id;
  const contacts = await loadPage(
    query,
    (page) => stores.collections.listContacts(loanId, page),
    getContactPageKey,
  );
  return mapPage(contacts, presentContact);
}
