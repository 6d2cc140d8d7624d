import { LANGUAGES } from '@ponleu/contract';
import { SELFIE } from '../support/photos';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { createKycDriver } from './support/kyc-driver';
import { openApp } from './support/open-app';
import { API_PREFIX } from './support/web-server';

for (const language of LANGUAGES) {
  test.describe(() => {
    test.use({ permissions: [] });

    test(`acceptance 6: a refused camera is explained, with settings and no gallery (${language})`, async ({
      page,
      context,
      server,
    }) => {
      const borrower = await server.createBorrower();
      await borrower.callRoute('saveProfile', { body: server.buildProfile() });
      const kyc = createKycDriver(page, language);
      await openApp(page, borrower, { path: '/kyc', language });
      await page.getByRole('button', { name: kyc.t('common.documents.selfie') }).click();
      await expect(kyc.getText('kyc.permission.message')).toBeVisible();
      const buttonKeys = ['common.goBack', 'kyc.permission.openSettings', 'common.retry'];
      for (const key of buttonKeys) await expect(kyc.getButton(key)).toBeVisible();
      await expect(page.getByRole('button')).toHaveCount(buttonKeys.length);
      await expect(page.locator('input[type=file]')).toHaveCount(0);
      await checkScreen(page, `kyc-refused-${language}`);

      await kyc.getButton('kyc.permission.openSettings').click();
      await expect(kyc.getText('kyc.permission.browserHelp')).toBeVisible();
      await checkScreen(page, `kyc-browser-help-${language}`);
      await context.grantPermissions(['camera']);
      await kyc.getButton('common.close').click();
      await kyc.getButton('common.retry').click();
      await expect(kyc.getButton('kyc.camera.shutter')).toBeEnabled();
    });
  });

  test(`a locked profile is read-only, except for a requested retake (${language})`, async ({
    page,
    server,
  }) => {
    const { borrower, application } = await server.createApplication();
    const params = { id: application.id };
    const officer = await server.getOfficer();
    await officer.callRoute('requestRetakes', { params, body: { slots: [SELFIE] } });
    const kyc = createKycDriver(page, language);
    await openApp(page, borrower, { path: '/kyc?step=bank', language });
    await expect(kyc.getText('kyc.locked.retakesTitle')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await checkScreen(page, `kyc-locked-${language}`);

    await page.getByRole('button', { name: kyc.t('common.documents.selfie') }).click();
    await expect(kyc.getButton('kyc.camera.shutter')).toBeEnabled();
    await checkScreen(page, `kyc-retake-${language}`);
    await kyc.takePhoto();
    await expect(kyc.getText('kyc.locked.application_open')).toBeVisible();
    await expect(kyc.getText('kyc.locked.retakesTitle')).toBeHidden();
    expect((await borrower.callRoute('getApplication', { params })).retakes).toEqual([]);
  });
}

test('a failing upload is retried three times, and can be sent after a reload', async ({
  page,
  server,
}) => {
  const borrower = await server.createBorrower();
  await borrower.callRoute('saveProfile', { body: server.buildProfile() });
  const kyc = createKycDriver(page);
  const retryButton = page.getByRole('button', { name: 'Upload failed, retry' });
  let attemptCount = 0;
  await page.route(`${API_PREFIX}/documents`, (route) => {
    attemptCount += 1;
    return route.abort();
  });
  await openApp(page, borrower, { path: '/kyc' });
  await kyc.getButton('kyc.photos.openCamera').click();
  await kyc.takePhoto();
  await kyc.getButton('common.goBack').click();
  await expect(retryButton).toBeVisible();
  expect(attemptCount).toBe(4);
  await checkScreen(page, 'kyc-upload-failed-en');

  await page.unroute(`${API_PREFIX}/documents`);
  await page.reload();
  await retryButton.click();
  await expect(kyc.getText('kyc.slotStatus.sent')).toBeVisible();
  expect((await borrower.callRoute('listDocuments', {})).items).toMatchObject([
    { kind: 'id_front' },
  ]);
});

test('a returning borrower takes only the missing months', async ({ page, server }) => {
  const borrower = await server.createReturningBorrower(75);
  server.setTime('2027-04-20T10:00:00');
  const kyc = createKycDriver(page);
  await openApp(page, borrower, { path: '/kyc' });
  await expect(kyc.getText('kyc.photos.missing', { count: 2 })).toBeVisible();
  await kyc.getButton('kyc.photos.openCamera').click();
  await expect(page.getByRole('heading', { name: 'Bank statement, January 2027' })).toBeVisible();
  await checkScreen(page, 'kyc-statement-en');
  await kyc.takeRemainingPhotos(9);
  expect((await borrower.callRoute('listDocuments', {})).items).toHaveLength(12);
});
