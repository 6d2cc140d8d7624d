import type { Page } from '@playwright/test';
import { LANGUAGES } from '@ponleu/contract';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { createKycDriver } from './support/kyc-driver';
import { openApp } from './support/open-app';
import { loadTranslator } from './support/translations';

const profile = { fullName: 'SAMPLE CHAN DARA', abaAccountNo: '000123456' };

for (const language of LANGUAGES) {
  const t = loadTranslator(language);

  test(`a borrower reads a reduced offer and signs it (${language})`, async ({ page, server }) => {
    const { borrower, application } = await server.createApplication({ profile });
    const officer = await server.getOfficer();
    await officer.callRoute('approveApplication', {
      params: { id: application.id },
      body: { amountUsd: 40 },
    });
    await openApp(page, borrower, { path: `/application/${application.id}`, language });
    await expect(
      page.getByText(t('application.approvedTitle', { amount: '$40.00' })),
    ).toBeVisible();
    await checkScreen(page, `application-approved-${language}`);

    await page.getByRole('button', { name: t('application.readOffer') }).click();
    for (const [key, value] of [
      ['common.terms.totalRepayable', '$42.60'],
      ['offer.late.cap', '$8.00'],
      ['common.profile.abaAccountNo', '000 123 456'],
    ]) {
      await expect(page.getByRole('group', { name: `${t(key)}: ${value}` })).toBeVisible();
    }
    await expect(page.getByText(application.id)).toBeVisible();
    await checkScreen(page, `offer-${language}`);

    await page.getByRole('button', { name: t('offer.sign'), exact: true }).click();
    const signatureField = page.getByRole('textbox', { name: t('offer.signatureLabel') });
    const confirmButton = page.getByRole('button', {
      name: t('offer.signConfirm', { amount: '$40.00' }),
    });
    await signatureField.fill('Dara Chan Sample');
    await confirmButton.click();
    await expect(page.getByRole('alert')).toHaveText(/different order|លំដាប់ពាក្យខុសគ្នា/);
    await checkScreen(page, `offer-sign-${language}`);
    await signatureField.fill('Sample Chan Dara');
    await expect(page.getByRole('alert')).toBeHidden();
    await confirmButton.click();

    await expect(page.getByText(t('application.signedTitle'))).toBeVisible();
    await checkScreen(page, `application-signed-${language}`);
    expect((await borrower.callRoute('listLoans', {})).items).toMatchObject([
      { principal: '40.00', signedName: 'Sample Chan Dara' },
    ]);
  });

  test(`a borrower declines an offer (${language})`, async ({ page, server }) => {
    const { borrower, application } = await server.createOffer();
    await openApp(page, borrower, { path: `/offer/${application.id}`, language });

    await page.getByRole('button', { name: t('offer.decline') }).click();
    await checkScreen(page, `offer-decline-${language}`);
    await page.getByRole('button', { name: t('offer.declineConfirm') }).click();

    await expect(page.getByText(t('application.offerDeclinedTitle'))).toBeVisible();
    await page.getByRole('button', { name: t('application.goHome') }).click();
    await expect(page).toHaveURL('/home');
  });

  test(`the signed agreement prints from its own frame (${language})`, async ({ page, server }) => {
    const borrower = await server.createApplicant(profile);
    borrower.language = language;
    const { loan } = await server.createSignedLoan({ borrower });
    const agreement = await borrower.callRoute('getLoanAgreement', { params: { id: loan.id } });
    const printJobs = [];
    await page.exposeFunction('recordPrintJob', (job) => printJobs.push(job));
    await page.addInitScript(() => {
      window.print = () =>
        window['recordPrintJob']({
          text: document.body.textContent,
          fontStatuses: Array.from(document.fonts, (font) => font.status),
        });
    });
    await openApp(page, borrower, { path: `/agreement/${loan.id}`, language });
    await expect(page.getByText(agreement.sha256)).toBeVisible();
    await checkScreen(page, `agreement-${language}`);

    await page.getByRole('button', { name: t('offer.agreement.savePdf') }).click();

    await expect
      .poll(() => printJobs)
      .toEqual([
        {
          text: expect.stringContaining(agreement.text.replaceAll('\n', '')),
          fontStatuses: ['loaded', 'loaded'],
        },
      ]);
  });
}

async function signAndLoseReply(page: Page, fullName: string) {
  await page.route('**/accept', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('textbox').fill(fullName);
  await page.getByRole('button', { name: 'Sign and borrow $50.00' }).click();
}

test('a signature whose reply is lost is confirmed without a retry', async ({ page, server }) => {
  const { borrower, application } = await server.createOffer();
  await openApp(page, borrower, { path: `/offer/${application.id}` });
  await page.getByRole('button', { name: 'Sign', exact: true }).click();

  await signAndLoseReply(page, application.fullName);

  await expect(page.getByText('You have signed')).toBeVisible();
});

test('a retry after a lost reply to Sign creates one loan', async ({ page, server }) => {
  const { borrower, application } = await server.createOffer();
  await openApp(page, borrower, { path: `/offer/${application.id}` });
  await page.getByRole('button', { name: 'Sign', exact: true }).click();
  await page.route(`**/applications/${application.id}`, (route) => route.abort());
  await signAndLoseReply(page, application.fullName);
  await expect(page.getByRole('alert')).toContainText('We could not reach Ponleu');

  await page.getByRole('button', { name: 'Sign and borrow $50.00' }).click();

  await expect(page.getByText('You have signed')).toBeVisible();
  expect((await borrower.callRoute('listLoans', {})).items).toHaveLength(1);
});

test('an expired offer cannot be signed', async ({ page, server }) => {
  const { borrower, application } = await server.createOffer();
  server.advanceDays(7);
  await openApp(page, borrower, { path: `/offer/${application.id}` });

  await expect(page.getByText('This offer has expired')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign' })).toBeHidden();
});

test('a declined application gives its reason and the next step', async ({ page, server }) => {
  const { borrower, application } = await server.createApplication();
  const officer = await server.getOfficer();
  await officer.callRoute('declineApplication', {
    params: { id: application.id },
    body: { reason: 'documents_unclear' },
  });
  await openApp(page, borrower, { path: `/application/${application.id}` });

  await expect(page.getByText('Photos were not clear')).toBeVisible();
  await checkScreen(page, 'application-declined-en');
  await page.getByRole('button', { name: 'Retake my photos' }).click();
  await expect(page).toHaveURL(/\/kyc/);
});

test('a retake request leads to that photo and back', async ({ page, server }) => {
  const t = loadTranslator('km');
  const { borrower, application } = await server.createApplication();
  const officer = await server.getOfficer();
  await officer.callRoute('requestRetakes', {
    params: { id: application.id },
    body: { slots: [{ kind: 'statement', monthCovered: '2026-11-01' }] },
  });
  await openApp(page, borrower, { path: `/application/${application.id}`, language: 'km' });
  await expect(page.getByText(t('application.retakeTitle', { count: 1 }))).toBeVisible();
  await checkScreen(page, 'application-retake-km');

  await page.getByRole('button', { name: 'វិច្ឆិកា 2026' }).click();
  await page.getByRole('button', { name: t('kyc.camera.shutter'), exact: true }).click();
  await page.getByRole('button', { name: t('kyc.camera.accept') }).click();

  await expect(page.getByText(t('application.pendingTitle'))).toBeVisible();
});

test("Home's retake button opens the camera at the requested photo", async ({ page, server }) => {
  const kyc = createKycDriver(page);
  const { borrower, application } = await server.createApplication();
  const officer = await server.getOfficer();
  await officer.callRoute('requestRetakes', {
    params: { id: application.id },
    body: { slots: [{ kind: 'selfie', monthCovered: null }] },
  });
  await openApp(page, borrower);

  await kyc.getButton('home.steps.retake.action').click();
  await expect(page.getByRole('heading', { name: 'Selfie' })).toBeVisible();
  await kyc.takePhoto();

  await expect(kyc.getText('home.steps.underReview.title')).toBeVisible();
});
