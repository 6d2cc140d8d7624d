import type { Application, RouteInput } from '@ponleu/contract';
import { isSameSlot, type DocumentSlot } from '@ponleu/rules';
import type { UserContext } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { changeApplication } from './change-application';
import { lockUndecidedApplication } from './lock-application';
import { buildApplicationReply } from './present-application';

function deduplicateSlots(slots: readonly DocumentSlot[]): DocumentSlot[] {
  return slots.filter(
    (slot, index) => slots.findIndex((other) => isSameSlot(slot, other)) === index,
  );
}

/** Adds to the retakes that are already outstanding. */
export async function requestRetakes(
  context: UserContext,
  { params, body }: RouteInput<'requestRetakes'>,
): Promise<Application> {
  const application = await lockUndecidedApplication(context, params.id);
  const documents = await context.stores.documents.findDocuments(application.documentIds);
  const slots = deduplicateSlots(body.slots);
  if (!slots.every((slot) => documents.some((document) => isSameSlot(document, slot))))
    throw new Refusal('retake_slot_unknown', { field: 'slots' });

  const changed = await changeApplication(context, application, {
    patch: {
      status: 'under_review',
      reviewerId: application.reviewerId ?? context.actor.id,
      retakes: deduplicateSlots([...application.retakes, ...slots]),
    },
    audit: { action: 'retake_requested', details: { photoCount: slots.length } },
    message: { kind: 'retake_requested', slots },
  });
  return buildApplicationReply(context, changed);
}
