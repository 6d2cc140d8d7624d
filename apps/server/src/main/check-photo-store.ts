import { randomUUID } from 'node:crypto';
import { getRedactedMessage } from '../platform/monitoring/redact-error';
import { OperatorError } from '../platform/operator-error';
import type { FileStore } from '../platform/services';
import type { Settings } from '../platform/settings/schema';

/** Writes, reads and deletes one file, so that a wrong setting fails the start and not an upload. */
export async function checkPhotoStore(files: FileStore, { PHOTO_STORE }: Settings): Promise<void> {
  const path = `startup-check-${randomUUID()}`;
  try {
    await files.writeFile(path, Buffer.alloc(0));
    await files.readFile(path);
    await files.deleteFile(path);
  } catch (error) {
    const settingNames = PHOTO_STORE === 'directory' ? 'PHOTO_DIRECTORY' : 'the S3_ settings';
    throw new OperatorError(
      `The photo store is not usable. Check ${settingNames} (${getRedactedMessage(error)})`,
    );
  }
}
