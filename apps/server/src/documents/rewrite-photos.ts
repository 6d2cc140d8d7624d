import type { Services } from '../platform/services';

/** The photos of a batch are rewritten concurrently, each on a connection of its own. */
const BATCH_SIZE = 4;

type RewriteServices = Pick<Services, 'database' | 'files' | 'logger'>;

interface RewriteReport {
  rewrittenCount: number;
  failedCount: number;
}

/** The row lock keeps a concurrent erasure from being undone by this write. */
function rewritePhoto({ database, files }: RewriteServices, documentId: string): Promise<boolean> {
  return database.runTransaction(async (stores) => {
    const document = await stores.documents.lockDocument(documentId);
    if (!document) return false;
    const content = await files.readFile(document.storagePath);
    if (!content) throw new Error(`Stored file is missing: path=${document.storagePath}`);
    await files.writeFile(document.storagePath, content);
    return true;
  });
}

/** Reads and writes every photo, which encrypts it with the current key. Failures are logged. */
export async function rewritePhotos(services: RewriteServices): Promise<RewriteReport> {
  const { documents } = services.database.stores;
  const report = { rewrittenCount: 0, failedCount: 0 };

  async function rewriteAndCount(documentId: string): Promise<void> {
    try {
      if (await rewritePhoto(services, documentId)) report.rewrittenCount += 1;
    } catch (error) {
      services.logger.error({ err: error, documentId }, 'Photo was not rewritten');
      report.failedCount += 1;
    }
  }

  let lastId: string | null = null;
  do {
    const ids: string[] = await documents.listDocumentIds(lastId, BATCH_SIZE);
    await Promise.all(ids.map(rewriteAndCount));
    lastId = ids.at(-1) ?? null;
  } while (lastId !== null);
  return report;
}
