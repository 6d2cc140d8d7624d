import { rewritePhotos } from '@ponleu/server/documents/rewrite-photos';
import { createEncryptedFileStore } from '@ponleu/server/platform/files/encrypted-file-store';
import { expect } from 'vitest';
import { MemoryFileStore } from '../../dev/stand-ins/memory-file-store';
import { test } from '../support/api-test';
import { downloadPhoto } from '../support/photos';
import type { TestServer } from '../support/test-server';

const OLD_KEY = Buffer.alloc(32, 1);
const NEW_KEY = Buffer.alloc(32, 2);

/** Stores ten photos under the old key, and then adds the new key. */
async function prepareRotation(server: TestServer) {
  const storage = new MemoryFileStore();
  const setKeys = (currentKey: Buffer, ...previousKeys: Buffer[]) => {
    server.services.files = createEncryptedFileStore(storage, { currentKey, previousKeys });
  };
  setKeys(OLD_KEY);
  const borrower = await server.createApplicant();
  setKeys(NEW_KEY, OLD_KEY);
  return { storage, setKeys, borrower };
}

test('after a rotation every photo opens without the old key', async ({ server }) => {
  const { setKeys, borrower } = await prepareRotation(server);
  expect(await rewritePhotos(server.services)).toEqual({ rewrittenCount: 10, failedCount: 0 });
  setKeys(NEW_KEY);
  for (const { id } of (await borrower.callRoute('listDocuments', {})).items) {
    expect((await downloadPhoto(server, id)).status).toBe(200);
  }
});

test('a damaged or missing file is counted, and the rest are rewritten', async ({ server }) => {
  const { storage } = await prepareRotation(server);
  const [damagedPath, missingPath] = storage.files.keys();
  await storage.writeFile(damagedPath, Buffer.from('damaged'));
  await storage.deleteFile(missingPath);
  server.services.logger.level = 'silent';
  expect(await rewritePhotos(server.services)).toEqual({ rewrittenCount: 8, failedCount: 2 });
});
