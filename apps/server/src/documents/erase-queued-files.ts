import { MINUTE_MS } from '@ponleu/rules';
import type { Services } from '../platform/services';

const BATCH_SIZE = 100;
const RETRY_DELAY_MS = MINUTE_MS;

/**
 * The queue row's delete commits only after the file is gone. It also arbitrates against an
 * upload, which deletes the same row in the transaction that keeps the file.
 */
function eraseIfQueued({ database, files }: Services, storagePath: string): Promise<void> {
  return database.runTransaction(async (stores) => {
    if (await stores.documents.deleteErasure(storagePath)) await files.deleteFile(storagePath);
  });
}

/** Erases queued files without waiting for the worker, which retries whatever fails here. */
export async function eraseFilesNow(
  services: Services,
  storagePaths: readonly string[],
): Promise<void> {
  try {
    for (const storagePath of storagePaths) await eraseIfQueued(services, storagePath);
  } catch (error) {
    services.logger.warn({ err: error }, 'File erasure failed and stays queued');
  }
}

/** Erases every file that is due. A failed one is postponed, so that it cannot block the rest. */
export async function eraseQueuedFiles(services: Services): Promise<void> {
  const { database, clock, logger } = services;
  const now = clock.getNow();
  const retryAt = new Date(now.getTime() + RETRY_DELAY_MS);
  for (;;) {
    const erasures = await database.stores.documents.findDueErasures(now, BATCH_SIZE);
    for (const { storagePath } of erasures) {
      try {
        await eraseIfQueued(services, storagePath);
      } catch (error) {
        logger.error({ err: error, storagePath }, 'File erasure failed and is postponed');
        await database.runTransaction((stores) =>
          stores.documents.postponeErasure(storagePath, retryAt),
        );
      }
    }
    if (erasures.length < BATCH_SIZE) return;
  }
}
