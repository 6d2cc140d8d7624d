import { LANGUAGES } from '@ponleu/contract';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { createKycDriver } from './support/kyc-driver';
import { openApp } from './support/open-app';

const FULL_NAME = 'SAMPLE BOPHA';

for (const language of LANGUAGES) {
  test(`a new borrower finishes the wizard with ten camera photos (${language})`, async ({
    page,
    server,
  }) => {
    const borrower = await server.createBorrower();
    const kyc = createKycDriver(page, language);
    const checkStep = (name: string) => checkScreen(page, `kyc-${name}-${language}`);
    await openApp(page, borrower, { path: '/eligibility', language });
    await checkStep('eligibility');
    await kyc.answerEligibility();
    await kyc.fillIdentity(FULL_NAME);
    await checkStep('identity');
    await kyc.pressContinue();
    await kyc.fillIncome();
    await checkStep('income');
    await kyc.pressContinue();
    await kyc.fillBank('sample bopha');
    await checkStep('bank');
    await kyc.pressContinue();

    await kyc.getButton('kyc.photos.openCamera').click();
    await expect(kyc.getButton('kyc.camera.shutter')).toBeEnabled();
    await checkStep('camera');
    await kyc.getButton('kyc.camera.shutter').click();
    await kyc.getButton('kyc.camera.accept').waitFor();
    await checkStep('preview');
    await kyc.getButton('kyc.camera.retake').click();
    await kyc.takeRemainingPhotos();
    await checkStep('photos');
    await page.getByRole('button', { name: kyc.t('common.documents.selfie') }).click();
    await checkStep('photo-sheet');
    await kyc.getButton('common.close').click();
    await kyc.pressContinue();
    await checkStep('review');
    await kyc.getButton('kyc.review.finish').click();

    await expect(page).toHaveURL('/apply');
    expect(await borrower.callRoute('getProfile', {})).toMatchObject({
      dob: '1996-08-23',
      idNumber: '070809101',
      monthlyIncomeUsd: '265.00',
      abaAccountNo: '000246810',
    });
    const body = { amountUsd: 20, termMonths: 2 } as const;
    expect(await borrower.callRoute('submitApplication', { body })).toMatchObject({
      fullName: FULL_NAME,
    });
  });

  test(`an income in riel is named beside its field (${language})`, async ({ page, server }) => {
    const kyc = createKycDriver(page, language);
    await openApp(page, await server.createApplicant(), { path: '/kyc?step=income', language });

    await kyc.getField('monthlyIncomeUsd').fill('800000');
    await kyc.pressContinue();

    await expect(page.getByRole('alert')).toContainText(/riel|រៀល/);
    await checkScreen(page, `kyc-riel-${language}`);
  });

  test(`acceptance 4: a 17-year-old sees the age reason and cannot proceed (${language})`, async ({
    page,
    server,
  }) => {
    const kyc = createKycDriver(page, language);
    await openApp(page, await server.createBorrower(), { path: '/kyc', language });
    await kyc.answerEligibility('2009-01-12');
    await expect(kyc.getText('kyc.ineligible.reasons.age', { age: 18 })).toBeVisible();
    await expect(kyc.getButton('common.continue')).toBeHidden();
    await checkScreen(page, `kyc-ineligible-${language}`);
    await page.goto('/kyc?step=photos');
    await expect(page).toHaveURL('/eligibility');
  });
}

test("someone who turns 18 on the server's date is eligible", async ({ page, server }) => {
  const kyc = createKycDriver(page);
  await openApp(page, await server.createBorrower(), { path: '/eligibility' });
  await kyc.answerEligibility('2009-01-11');
  await expect(kyc.getField('fullName')).toBeVisible();
});

test('acceptance 5: a holder name that differs from the ID name is blocked at once', async ({
  page,
  server,
}) => {
  const borrower = await server.createApplicant({ fullName: FULL_NAME });
  const kyc = createKycDriver(page);
  await openApp(page, borrower, { path: '/kyc?step=bank' });
  await kyc.fillBank('BOPHA SAMPLE');
  await expect(kyc.getText('kyc.bank.word_order', { name: FULL_NAME })).toBeVisible();
  await kyc.fillBank('SAMPLE VEASNA');
  await kyc.pressContinue();
  await checkScreen(page, 'kyc-mismatch-en');
  await expect(kyc.getText('kyc.bank.mismatch', { name: FULL_NAME })).toBeVisible();
  expect((await borrower.callRoute('getProfile', {})).abaHolderName).toBe(FULL_NAME);
});

test('a reload resumes the step with what was typed', async ({ page, server }) => {
  const kyc = createKycDriver(page);
  await openApp(page, await server.createBorrower(), { path: '/eligibility' });
  await kyc.answerEligibility();
  await kyc.fillIdentity(FULL_NAME);
  await kyc.pressContinue();
  await kyc.getField('employer').fill('Sample Sho');
  await page.reload();
  await expect(kyc.getField('employer')).toHaveValue('Sample Sho');
  await kyc.getButton('common.back').click();
  await expect(kyc.getField('fullName')).toHaveValue(FULL_NAME);
});

test('offline, typing goes on while saving and the shutter wait for the signal', async ({
  page,
  context,
  server,
}) => {
  const kyc = createKycDriver(page);
  const blockedButton = page.getByRole('button', { name: 'Needs a connection' });
  await openApp(page, await server.createBorrower(), { path: '/eligibility' });
  await kyc.answerEligibility();
  await kyc.fillIdentity(FULL_NAME);
  await context.setOffline(true);
  await kyc.pressContinue();
  await kyc.fillIncome();
  await kyc.pressContinue();
  await kyc.fillBank(FULL_NAME);
  await expect(blockedButton).toBeDisabled();

  await context.setOffline(false);
  await kyc.pressContinue();
  await kyc.getButton('kyc.photos.openCamera').click();
  await kyc.getButton('kyc.camera.shutter').click();
  await context.setOffline(true);
  await kyc.getButton('kyc.camera.accept').click();
  await expect(blockedButton).toBeDisabled();
  await expect(kyc.getText('kyc.upload.waitingForSignal')).toBeVisible();
  await checkScreen(page, 'kyc-offline-en');

  await kyc.getButton('common.goBack').click();
  await context.setOffline(false);
  await expect(kyc.getText('kyc.slotStatus.sent')).toBeVisible();
});
