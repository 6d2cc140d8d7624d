import type { KycDocument } from '@ponleu/contract';
import { HOUR_MS, isSameSlot, isUndecided, type DocumentSlot } from '@ponleu/rules';
import type { ApplicationRecord } from '../applications/tables';
import { recordAudit } from '../audit/record-audit';
import { loadKycStanding } from '../borrowers/kyc-standing';
import { runInTransaction, type UserContext } from '../platform/context';
import { generateId } from '../platform/ids';
import { Refusal } from '../platform/refusal';
import { lockOwnAccount } from '../users/lock-account';
import { eraseFilesNow } from './erase-queued-files';
import { presentDocument } from './read-documents';
import type { Upload } from './read-upload';
import { sanitizePhoto } from './sanitize-photo';
import type { DocumentRecord } from './tables';
import { countUpload } from './upload-limit';

/** The worker erases the file of an upload that has not committed after this long. */
export const UPLOAD_TIMEOUT_MS = HOUR_MS;

interface SlotAccess {
  applications: ApplicationRecord[];
  /** The application for which an officer asked to have this slot retaken. */
  retakeApplication: ApplicationRecord | undefined;
}

async function lockSlot(context: UserContext, slot: DocumentSlot): Promise<SlotAccess> {
  await lockOwnAccount(context);
  const { applications, lockReason } = await loadKycStanding(context);
  const retakeApplication = applications.find(
    ({ status, retakes }) =>
      isUndecided(status) && retakes.some((retake) => isSameSlot(retake, slot)),
  );
  if (lockReason && !retakeApplication) throw new Refusal('profile_locked');
  return { applications, retakeApplication };
}

async function completeRetake(
  context: UserContext,
  application: ApplicationRecord,
  document: DocumentRecord,
  previous: DocumentRecord,
): Promise<void> {
  await context.stores.applications.updateApplication(application.id, {
    documentIds: application.documentIds.map((id) => (id === previous.id ? document.id : id)),
    retakes: application.retakes.filter((retake) => !isSameSlot(retake, document)),
  });
  await recordAudit(context, {
    action: 'photo_retaken',
    borrowerId: document.userId,
    applicationId: application.id,
    details: { kind: document.kind, monthCovered: document.monthCovered },
  });
}

/** Makes `document` the current photo of its slot, and returns the paths queued for erasure. */
async function fillSlot(context: UserContext, document: DocumentRecord): Promise<string[]> {
  const { stores, actor, now } = context;
  const { applications, retakeApplication } = await lockSlot(context, document);
  if (!(await stores.documents.deleteErasure(document.storagePath))) {
    // The worker took the queue row, perhaps before the file was written.
    await context.services.files.deleteFile(document.storagePath);
    throw new Error(`Upload outlasted its timeout: timeoutMs=${UPLOAD_TIMEOUT_MS}`);
  }
  const current = await stores.documents.findCurrentDocuments(actor.id);
  await stores.documents.insertDocument(document);

  const previous = current.find((other) => isSameSlot(other, document));
  if (!previous) return [];
  if (retakeApplication) await completeRetake(context, retakeApplication, document, previous);
  if (applications.some(({ documentIds }) => documentIds.includes(previous.id))) {
    await stores.documents.markReplaced(previous.id, now);
    return [];
  }
  await stores.documents.deleteDocument(previous.id);
  await stores.documents.insertErasures([previous.storagePath], now);
  return [previous.storagePath];
}

/**
 * The new file is queued for erasure before it is written, and leaves the queue in the transaction
 * that records it. A crash at any point therefore leaves no file without a row.
 */
export async function uploadDocument(
  context: UserContext,
  { slot, content }: Upload,
): Promise<KycDocument> {
  const { services, actor, now } = context;
  const id = generateId();
  // The end of a UUIDv7 is random, so it spreads the files evenly over directories.
  const storagePath = `${id.slice(-3)}/${id}`;
  const document = {
    ...slot,
    id,
    userId: actor.id,
    storagePath,
    uploadedAt: now,
    replacedAt: null,
  };

  await runInTransaction(context, async (transaction) => {
    await lockSlot(transaction, slot);
    await countUpload(transaction);
    const dueAt = new Date(now.getTime() + UPLOAD_TIMEOUT_MS);
    await transaction.stores.documents.insertErasures([storagePath], dueAt);
  });
  try {
    await services.files.writeFile(storagePath, await sanitizePhoto(content));
    const replacedPaths = await runInTransaction(context, (transaction) =>
      fillSlot(transaction, document),
    );
    await eraseFilesNow(services, replacedPaths);
  } catch (error) {
    await eraseFilesNow(services, [storagePath]);
    throw error;
  }
  return presentDocument(document);
}
