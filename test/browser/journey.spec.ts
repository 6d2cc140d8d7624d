import { expect, test, type Page } from '@playwright/test';
import { formatPhone } from '@ponleu/contract';
import { addDays, getCambodiaDate } from '@ponleu/rules';
import { LOGINS } from '../../dev/seed/logins';
import { createDevEnvironment, startDevProcess } from '../support/dev-process';
import { createKycDriver } from './support/kyc-driver';
import { getButton } from './support/locators';
import { signInThroughUi } from './support/open-app';
import { fillPaymentForm } from './support/payment-form';
import { loadTranslator } from './support/translations';
import { startWebServer } from './support/web-server';

const FULL_NAME = 'SAMPLE JOURNEY';
const t = loadTranslator('en');

const clickButton = (page: Page, key: string, values = {}) =>
  getButton(page, t(key, values)).last().click();
const openTab = (page: Page, key: string) =>
  page.getByRole('tab', { name: t(`navigation.destinations.${key}`), exact: true }).click();

let env;
let dev;
let webServer;

test.beforeEach(async () => {
  env = await createDevEnvironment();
  dev = await startDevProcess(env);
  webServer = await startWebServer(dev.url);
});

test.afterEach(async () => {
  await webServer.close();
  await dev.stop();
});

/** Signs in with the codes that the terminal printed. */
async function signIn(page: Page, phone: string, isStaff = false) {
  const readCodes = () =>
    new RegExp(`SMS to ${formatPhone(phone)}:.*`).exec(dev.getOutput())[0].match(/\d{6}/g);
  await page.goto(webServer.url);
  await signInThroughUi(page, {
    phone,
    readSmsCode: () => readCodes()[0],
    generateTotp: isStaff ? () => readCodes()[1] : undefined,
  });
}

async function applyForLoan(page: Page) {
  const kyc = createKycDriver(page);
  await kyc.answerEligibility();
  for (const fillStep of [kyc.fillIdentity, kyc.fillIncome, kyc.fillBank]) {
    await fillStep(FULL_NAME);
    await kyc.pressContinue();
  }
  await clickButton(page, 'kyc.photos.openCamera');
  await kyc.takeRemainingPhotos();
  await kyc.pressContinue();
  await clickButton(page, 'kyc.review.finish');
  await page.getByRole('slider').press('End');
  await clickButton(page, 'calculator.submit');
  await clickButton(page, 'calculator.confirm');
  await page.getByText(t('application.pendingTitle')).waitFor();
}

async function approveReducedAmount(officerPage: Page) {
  await officerPage.getByRole('button', { name: FULL_NAME }).click();
  await clickButton(officerPage, 'common.documents.selfie');
  await expect(officerPage.getByRole('dialog').getByRole('img')).toBeVisible();
  await clickButton(officerPage, 'common.close');
  await clickButton(officerPage, 'review.approve');
  await officerPage.getByLabel('Amount to offer').fill('40');
  await clickButton(officerPage, 'review.confirmApprove');
  await officerPage.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function signOffer(page: Page) {
  await page.reload();
  await clickButton(page, 'application.readOffer');
  await clickButton(page, 'offer.sign');
  await page.getByRole('textbox', { name: t('offer.signatureLabel') }).fill(FULL_NAME);
  await clickButton(page, 'offer.signConfirm', { amount: '$40.00' });
  await page.getByText(t('application.signedTitle')).waitFor();
}

async function recordDisbursement(officerPage: Page) {
  await openTab(officerPage, 'payouts');
  await clickButton(officerPage, 'payouts.claim');
  await clickButton(officerPage, 'payouts.markSent');
  await officerPage.getByLabel(t('common.terms.bankTxnId')).fill('OUT-1');
  await clickButton(officerPage, 'payouts.confirmSent', { amount: '$40.00' });
  await officerPage.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function copyValue(page: Page, label: string) {
  await page.getByRole('button', { name: `Copy: ${label}` }).click();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a new borrower is lent US$40 and repays it, and a restart keeps it all', async ({
  page,
  browser,
}) => {
  const officerPage = await browser.newPage({ viewport: { width: 1280, height: 800 } });
  await signIn(page, '+85512345678');
  await applyForLoan(page);
  await signIn(officerPage, LOGINS.officer.phone, true);
  await approveReducedAmount(officerPage);
  await signOffer(page);
  await recordDisbursement(officerPage);

  const receivedOn = addDays(getCambodiaDate(new Date()), 28);
  await dev.setClock(`${receivedOn}T12:00:00+07:00`);
  await openTab(officerPage, 'payments');
  const amounts = [];
  for (const choice of ['installment', 'payoff']) {
    await page.goto(`${webServer.url}/repay`);
    await page.getByRole('tab', { name: t(`repay.choices.${choice}`) }).click();
    amounts.push(await copyValue(page, 'Amount'));
    await fillPaymentForm(officerPage, {
      paymentRef: await copyValue(page, 'Reference'),
      amount: amounts.at(-1),
      bankTxnId: choice,
      receivedOn,
    });
    await clickButton(officerPage, 'payments.confirm');
    await officerPage.getByRole('dialog').waitFor({ state: 'hidden' });
  }
  await officerPage.close();
  await dev.stop();
  dev = await startDevProcess(env);
  await page.goto(`${webServer.url}/home`);

  expect(amounts).toEqual(['21.00', '20.40']);
  await expect(page.getByText('$75', { exact: true })).toBeVisible();
});
