import type { Page } from '@playwright/test';
import { formatDate, LANGUAGES } from '@ponleu/contract';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { loadTranslator } from './support/translations';

const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

test('acceptance 7: the fee is 0 on day 3 past due, 2 on day 4 and 4 on day 6', async ({
  page,
  server,
}) => {
  const { borrower, loan } = await server.createActiveLoan();
  const feesTotal = page.getByRole('group', { name: 'Late fees charged' });
  server.advanceDays(33);
  await openApp(page, borrower, { path: `/loan/${loan.id}` });
  await expect(getVisibleText(page, 'Grace period')).toBeVisible();
  await expect(page.getByText('Pay $17.75 before 14 February 2027')).toBeVisible();
  await expect(feesTotal).toBeHidden();

  server.advanceDays(1);
  await page.reload();
  await expect(feesTotal).toContainText('$2.00');

  server.advanceDays(2);
  await page.reload();
  await expect(feesTotal).toContainText('$4.00');
});

test('acceptance 8: late fees on a US$20 loan stop at 4.00', async ({ page, server }) => {
  const { borrower, loan } = await server.createActiveLoan({ amountUsd: 20, termMonths: 2 });
  server.advanceDays(71);
  await openApp(page, borrower, { path: `/loan/${loan.id}` });

  await expect(getVisibleText(page, 'Late')).toHaveCount(2);
  await expect(page.getByRole('group', { name: 'Late fees charged: $4.00' })).toBeVisible();
});

test('acceptance 9: a US$50 loan paid on time raises the limit to 75', async ({ page, server }) => {
  const { borrower, loan } = await server.createActiveLoan({ termMonths: 2 });
  for (const { amountDue } of loan.installments) {
    server.advanceDays(30);
    await server.recordPayment(loan, amountDue);
  }
  await openApp(page, borrower);

  await expect(getVisibleText(page, '$75')).toBeVisible();
  await checkScreen(page, 'home-settled-en');
});

test('acceptance 10: one month into US$100 over 3 months, the payoff is 103.50', async ({
  page,
  server,
}) => {
  const borrower = await server.createReturningBorrower(100);
  await server.createActiveLoan({ borrower, amountUsd: 100 });
  server.advanceDays(30);
  await openApp(page, borrower);
  await page.getByRole('button', { name: 'Pay', exact: true }).click();
  await page.getByRole('tab', { name: 'Pay off now' }).click();

  await expect(page.getByText('Paying off now saves $3.00')).toBeVisible();
  await page.getByRole('button', { name: 'Copy: Amount' }).click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('103.50');
  await checkScreen(page, 'repay-payoff-en');
});

test('after an early payoff, the schedule shows the interest that was saved', async ({
  page,
  server,
}) => {
  const { borrower, loan } = await server.createActiveLoan();
  await server.recordPayment(loan, '51.75');
  await openApp(page, borrower, { path: `/loan/${loan.id}` });

  await expect(page.getByRole('group', { name: 'Interest saved' })).toContainText('$1.50');
});

test('"I have paid" is confirmed even when Home cannot be refetched', async ({ page, server }) => {
  const { borrower } = await server.createActiveLoan();
  await openApp(page, borrower, { path: '/repay' });
  await page.getByRole('button', { name: 'I have paid' }).click();
  await page.route('**/loans/current', (route) => route.abort());
  await page.getByRole('button', { name: 'Tell Ponleu' }).click();

  await expect(getVisibleText(page, 'We are checking your $17.75')).toBeVisible();
});

test('offline, Repay shows the last figures with their time', async ({ page, context, server }) => {
  const { borrower, loan } = await server.createActiveLoan();
  await openApp(page, borrower, { path: '/repay' });
  await page.getByText(loan.paymentRef).waitFor();
  await context.setOffline(true);

  await expect(getVisibleText(page, /^These figures are from 11 January 2027, 10:/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'I have paid Needs a connection' })).toBeDisabled();
  await checkScreen(page, 'repay-offline-en');
});

test.describe('with a KHQR payload', () => {
  const payTo = {
    accountNo: '000000001',
    accountName: 'SAMPLE LENDER',
    khqr: 'SAMPLE, NOT A PAYMENT CODE',
  };
  test.use({ serverOptions: { services: { lender: { name: 'Sample Lender', payTo } } } });

  for (const language of LANGUAGES) {
    const t = loadTranslator(language);

    test(`a late borrower sees why they owe, and says that they have paid (${language})`, async ({
      page,
      server,
    }) => {
      const { borrower, loan } = await server.createActiveLoan();
      server.advanceDays(35);
      await server.recordPayment(loan, '10.00', '2027-02-14');
      await openApp(page, borrower, { language });
      const advice = t('loan.lateness.nextFee', {
        amount: '$10.75',
        fee: '$1.00',
        date: formatDate('2027-02-16', language),
      });
      await expect(page.getByText(advice)).toBeVisible();
      await expect(page.getByText(t('loan.includesLateFees', { amount: '$1.00' }))).toBeVisible();
      await checkScreen(page, `home-${language}`);

      await page.getByRole('tab', { name: t('navigation.destinations.history') }).click();
      const loanCard = page.getByRole('button', { name: /^\$50\.00/ });
      await loanCard.waitFor();
      await checkScreen(page, `history-${language}`);
      await loanCard.click();
      await expect(
        page.getByRole('group', { name: `${t('common.terms.installment', { seq: 1 })}: $8.00` }),
      ).toBeVisible();
      await checkScreen(page, `loan-${language}`);

      await page.getByRole('button', { name: t('loan.pay'), exact: true }).click();
      await expect(page.getByRole('img', { name: t('repay.khqrLabel') })).toBeVisible();
      await checkScreen(page, `repay-${language}`);
      await page.getByRole('button', { name: t('repay.havePaid') }).click();
      await checkScreen(page, `repay-notice-${language}`);
      await page.getByRole('button', { name: t('repay.notice.confirm') }).click();

      await expect(page.getByRole('button', { name: t('repay.changeNotice') })).toBeVisible();
      expect((await borrower.callRoute('getHome', {})).notice.amount).toBe('10.75');
    });
  }
});
