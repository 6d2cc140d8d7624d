import { addDays, getStartOfDay } from '@ponleu/rules';
import type { UserContext } from '../platform/context';
import { Refusal } from '../platform/refusal';

export const DAILY_UPLOAD_LIMIT = 150;

/** Counts one upload against today's limit. The caller holds the user lock. */
export async function countUpload({ stores, actor, now, today }: UserContext): Promise<void> {
  const counter = await stores.documents.findUploadCounter(actor.id);
  const uploadCount = counter?.date === today ? counter.uploadCount + 1 : 1;
  if (uploadCount > DAILY_UPLOAD_LIMIT) {
    const remainingMs = getStartOfDay(addDays(today, 1)).getTime() - now.getTime();
    throw new Refusal('upload_limit', { retryAfterSeconds: Math.ceil(remainingMs / 1000) });
  }
  await stores.documents.upsertUploadCounter({ userId: actor.id, date: today, uploadCount });
}
