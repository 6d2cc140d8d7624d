import { MINUTE_MS } from '@ponleu/rules';
import { eraseQueuedFiles } from '@ponleu/server/documents/erase-queued-files';
import { UPLOAD_TIMEOUT_MS } from '@ponleu/server/documents/upload-document';
import { expect, vi } from 'vitest';
import { test } from '../support/api-test';
import { countStoredFiles, getUploadRefusal, uploadPhoto } from '../support/photos';
import type { TestServer } from '../support/test-server';

/** Leaves the same state as a server that dies before it erases. */
function failFileDeletes({ services }: TestServer) {
  services.logger.level = 'silent';
  return vi
    .spyOn(services.files, 'deleteFile')
    .mockRejectedValue(new Error('File store is unavailable'));
}

/** Runs `action` between the next upload's file write and its commit. */
function runAfterNextWrite({ services: { files } }: TestServer, action: () => Promise<unknown>) {
  const writeFile = files.writeFile.bind(files);
  vi.spyOn(files, 'writeFile').mockImplementationOnce(async (path, content) => {
    await writeFile(path, content);
    await action();
  });
}

test('the worker erases a replaced photo that the request could not', async ({ server }) => {
  const borrower = await server.createBorrower();
  await uploadPhoto(borrower);
  const deleteFile = failFileDeletes(server);
  await uploadPhoto(borrower);
  expect(countStoredFiles(server)).toBe(2);
  deleteFile.mockRestore();
  await eraseQueuedFiles(server.services);
  expect(countStoredFiles(server)).toBe(1);
});

test("the worker retries a deleted account's photos until they are erased", async ({ server }) => {
  const borrower = await server.createApplicant();
  const deleteFile = failFileDeletes(server);
  await borrower.callRoute('deleteAccount', {});
  await eraseQueuedFiles(server.services);
  expect(countStoredFiles(server)).toBe(10);
  deleteFile.mockRestore();
  server.advanceTime(MINUTE_MS);
  await eraseQueuedFiles(server.services);
  expect(countStoredFiles(server)).toBe(0);
});

test('an upload that a submission overtakes leaves no file', async ({ server }) => {
  const borrower = await server.createApplicant();
  runAfterNextWrite(server, () => server.createApplication({ borrower }));
  expect((await getUploadRefusal(borrower)).status).toBe(409);
  expect(countStoredFiles(server)).toBe(10);
});

test('an upload that an account deletion overtakes leaves no file', async ({ server }) => {
  const borrower = await server.createBorrower();
  borrower.renewsTokens = false;
  runAfterNextWrite(server, () => borrower.callRoute('deleteAccount', {}));
  expect((await getUploadRefusal(borrower)).status).toBe(401);
  expect(countStoredFiles(server)).toBe(0);
});

test('the worker erases only the file of an upload that never committed', async ({ server }) => {
  const borrower = await server.createApplicant();
  const deleteFile = failFileDeletes(server);
  runAfterNextWrite(server, () => Promise.reject(new Error('Process was killed')));
  await getUploadRefusal(borrower);
  expect(countStoredFiles(server)).toBe(11);
  deleteFile.mockRestore();
  server.advanceTime(UPLOAD_TIMEOUT_MS);
  await eraseQueuedFiles(server.services);
  expect(countStoredFiles(server)).toBe(10);
});

test('the worker leaves an upload in progress alone', async ({ server }) => {
  runAfterNextWrite(server, () => eraseQueuedFiles(server.services));
  await uploadPhoto(await server.createBorrower());
  expect(countStoredFiles(server)).toBe(1);
});

test('an upload whose file the worker has erased is not recorded', async ({ server }) => {
  const borrower = await server.createBorrower();
  server.services.logger.level = 'silent';
  runAfterNextWrite(server, () => {
    server.advanceTime(UPLOAD_TIMEOUT_MS);
    return eraseQueuedFiles(server.services);
  });
  expect((await getUploadRefusal(borrower)).status).toBe(500);
  expect((await borrower.callRoute('listDocuments', {})).items).toEqual([]);
});
