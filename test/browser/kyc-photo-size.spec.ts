import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { downloadPhoto } from '../support/photos';
import config from './playwright.config';
import { expect, test } from './support/fixtures';
import { createKycDriver } from './support/kyc-driver';
import { openApp } from './support/open-app';
import { renderStatementVideo } from './support/statement-video';

const VIDEO_PATH = join(tmpdir(), `ponleu-statement-${process.pid}.y4m`);
const { launchOptions } = config.use;

test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, `--use-file-for-fake-video-capture=${VIDEO_PATH}`],
  },
});
test.beforeAll(async () => writeFile(VIDEO_PATH, await renderStatementVideo()));
test.afterAll(() => rm(VIDEO_PATH));

test('a page of 8-point print is sent in 220 KB, at least 1600 pixels high', async ({
  page,
  server,
}, testInfo) => {
  const borrower = await server.createBorrower();
  await borrower.callRoute('saveProfile', { body: server.buildProfile() });
  const kyc = createKycDriver(page);
  const slotLabel = 'Bank statement, December 2026';
  await openApp(page, borrower, { path: '/kyc' });
  await page.getByRole('button', { name: 'December 2026' }).click();
  await kyc.getButton('kyc.camera.shutter').click();
  const dataUri = await page.getByRole('img', { name: slotLabel }).getAttribute('src');
  const sentBytes = Buffer.byteLength(dataUri.split(',')[1], 'base64');
  const [response] = await Promise.all([
    page.waitForResponse('**/documents'),
    kyc.getButton('kyc.camera.accept').click(),
  ]);

  const { content } = await downloadPhoto(server, (await response.json()).id);
  const { height } = await sharp(content).metadata();
  await writeFile(testInfo.outputPath(`statement-sent-in-${sentBytes}-bytes.jpg`), content);
  expect((await sharp(content).stats()).dominant.r).toBeGreaterThan(128);
  expect(sentBytes).toBeLessThanOrEqual(220_000);
  expect(height).toBeGreaterThanOrEqual(1600);
});
