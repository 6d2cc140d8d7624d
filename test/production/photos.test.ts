import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { copyClient, readPhotoFormat } from './support/clients';
import {
  createSettings,
  runAdmin,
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
