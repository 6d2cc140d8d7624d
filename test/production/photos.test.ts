import { createDecipheriv, randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { uploadPhoto } from '../support/photos';
import { copyClient, readPhotoFormat } from './support/clients';
import {
  createSettings,
  runAdmin,
  runEntryPoint,
  startEntryPoint,
  startScenarioServer,
} from './support/installation';
import { startSeaweedFs } from './support/seaweedfs';

test('SeaweedFS holds encrypted photos from their upload until the account is deleted', async () => {
  const store = await startSeaweedFs();
  const { scenario } = await startScenarioServer(await createSettings(store.settings));
  const { borrower } = await scenario.createApplication();
  expect(await readPhotoFormat(await scenario.getOfficer(), borrower)).toBe('jpeg');

  const objects = await store.readObjects();
  expect(objects).toHaveLength(10);
  for (const object of objects)
    await expect(sharp(object).metadata()).rejects.toThrow('unsupported image format');

  await borrower.callRoute('deleteAccount', {});
  await expect.poll(store.readObjects).toEqual([]);
});

test('a wrong S3 secret stops the start', async () => {
  const store = await startSeaweedFs();
  const settings = await createSettings({ ...store.settings, S3_SECRET_ACCESS_KEY: 'incorrect' });
  expect(await runEntryPoint('server', [], settings)).toEqual({
    exitCode: 1,
    output: expect.stringContaining('The photo store is not usable. Check the S3_ settings'),
  });
});

test('a PHOTO_DIRECTORY that cannot be created stops the start', async () => {
  const settings = await createSettings({ PHOTO_DIRECTORY: join(import.meta.filename, 'photos') });
  expect(await runEntryPoint('server', [], settings)).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Check PHOTO_DIRECTORY (ENOTDIR'),
  });
});

test('a photo is stored under its ID, in the documented AES-256-GCM format', async () => {
  const settings = await createSettings();
  const { scenario } = await startScenarioServer(settings);
  const { id } = await uploadPhoto(await scenario.createBorrower());
  const path = `${id.slice(-3)}/${id}`;
  const stored = await readFile(join(settings.PHOTO_DIRECTORY, path));

  const header = stored.subarray(0, 24);
  const nonce = header.subarray(-12);
  const tag = stored.subarray(-16);
  const decipher = createDecipheriv('aes-256-gcm', Buffer.from(settings.PHOTO_KEY, 'hex'), nonce)
    .setAAD(Buffer.concat([header, Buffer.from(path)]))
    .setAuthTag(tag);
  const ciphertext = stored.subarray(header.length, -tag.length);
  const photo = Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  expect((await sharp(photo).metadata()).format).toBe('jpeg');
});

test('a photo opens with the new key alone after rotate-photo-key', async () => {
  const settings = await createSettings();
  const { scenario } = await startScenarioServer(settings);
  const { borrower } = await scenario.createApplication();

  const newSettings = { ...settings, PHOTO_KEY: randomBytes(32).toString('hex') };
  await runAdmin(['rotate-photo-key'], { ...newSettings, PHOTO_PREVIOUS_KEYS: settings.PHOTO_KEY });
  const { url } = await startEntryPoint('api', newSettings);
  expect(await readPhotoFormat(copyClient(await scenario.getOfficer(), url), borrower)).toBe(
    'jpeg',
  );
});
