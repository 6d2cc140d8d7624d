import { auditDetailsSchema, type AuditEvent, type Page, type RouteInput } from '@ponleu/contract';
import { formatDecimal } from '@ponleu/rules';
import type { Context } from '../platform/context';
import { loadPage, mapPage } from '../platform/pagination';
import { requireFound } from '../platform/refusal';
import { getStaffName } from '../users/staff-name';
import type { UserRecord } from '../users/tables';
import type { AuditRecord } from './tables';

function presentEvent(event: AuditRecord, actors: readonly UserRecord[]): AuditEvent {
  const actor = actors.find(({ id }) => id === event.actorId);
  const { amountCents } = event.details;
  return {
    id: event.id,
    at: event.at.toISOString(),
    action: event.action,
    actorRole: actor?.role ?? null,
    staffName: actor && actor.role !== 'borrower' ? getStaffName(actor) : null,
    amount: amountCents === undefined ? null : formatDecimal(amountCents),
    details: auditDetailsSchema.parse(event.details),
  };
}

export async function listAuditEvents(
  { stores }: Context,
  { params, query }: RouteInput<'listAuditEvents'>,
): Promise<Page<AuditEvent>> {
  const application = requireFound(await stores.applications.findApplication(params.id));
  const events = await loadPage(
    query,
    (page) => stores.audit.listApplicationEvents(application.id, page),
    (event) => event,
  );
  const actors = await stores.users.findUsers(events.items.flatMap(({ actorId }) => actorId ?? []));
  return mapPage(events, (event) => presentEvent(event, actors));
}
