import { expect, test, type Page } from '@playwright/test';
import { formatPhone } from '@ponleu/contract';
import { addDays, getCambodiaDate } from '@ponleu/rules';
import { LOGINS } from '../../dev/seed/logins';
import { createDevEnvironment, startDevProcess } from '../support/dev-process';
import { createKycDriver } from './support/kyc-driver';
import { signInThroughUi } from './support/open-app';
import { fillPaymentForm } from './support/payment-form';
import { loadTranslator } from './support/translations';
import { startWebServer } from './support/web-server';

const FULL_NAME = 'SAMPLE JOURNEY';
const t = loadTranslator('en');

const clickButton = (page: Page, key: string, values = {}) =>
  page
    .getByRole('button', { name: t(key, values), exact: true })
    .last()
    .click();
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

async function approveReducedAmount(desk: Page) {
  await desk.getByRole('button', { name: FULL_NAME }).click();
  await clickButton(desk, 'common.documents.selfie');
  await expect(desk.getByRole('dialog').getByRole('img')).toBeVisible();
  await clickButton(desk, 'common.close');
  await clickButton(desk, 'review.approve');
  await desk.getByLabel('Amount to offer').fill('40');
  await clickButton(desk, 'review.confirmApprove');
  await desk.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function signOffer(page: Page) {
  await page.reload();
  await clickButton(page, 'application.readOffer');
  await clickButton(page, 'offer.sign');
  await page.getByRole('textbox', { name: t('offer.signatureLabel') }).fill(FULL_NAME);
  await clickButton(page, 'offer.signConfirm', { amount: '$40.00' });
  await page.getByText(t('application.signedTitle')).waitFor();
}

async function recordDisbursement(desk: Page) {
  await openTab(desk, 'payouts');
  await clickButton(desk, 'payouts.claim');
  await clickButton(desk, 'payouts.markSent');
  await desk.getByLabel(t('common.terms.bankTxnId')).fill('OUT-1');
  await clickButton(desk, 'payouts.confirmSent', { amount: '$40.00' });
  await desk.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function copyValue(page: Page, label: string) {
  await page.getByRole('button', { name: `Copy: ${label}` }).click();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a new borrower is lent US$40 and repays it, and a restart keeps it all', async ({
  page,
  browser,
}) => {
  const desk = await browser.newPage({ viewport: { width: 1280, height: 800 } });
  await signIn(page, '+85512345678');
  await applyForLoan(page);
  await signIn(desk, LOGINS.officer.phone, true);
  await approveReducedAmount(desk);
  await signOffer(page);
  await recordDisbursement(desk);

  const receivedOn = addDays(getCambodiaDate(new Date()), 28);
  await dev.setClock(`${receivedOn}T12:00:00+07:00`);
  await openTab(desk, 'payments');
  const amounts = [];
  for (const choice of ['installment', 'payoff']) {
    await page.goto(`${webServer.url}/repay`);
    await page.getByRole('tab', { name: t(`repay.choices.${choice}`) }).click();
    amounts.push(await copyValue(page, 'Amount'));
    await fillPaymentForm(desk, {
      paymentRef: await copyValue(page, 'Reference'),
      amount: amounts.at(-1),
      bankTxnId: choice,
      receivedOn,
    });
    await clickButton(desk, 'payments.confirm');
    await desk.getByRole('dialog').waitFor({ state: 'hidden' });
  }
  await desk.close();
  await dev.stop();
  dev = await startDevProcess(env);
  await page.goto(`${webServer.url}/home`);

  expect(amounts).toEqual(['21.00', '20.40']);
  await expect(page.getByText('$75', { exact: true })).toBeVisible();
});
