import type { Page } from '@playwright/test';
import { LANGUAGES } from '@ponleu/contract';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { loadTranslator } from './support/translations';

async function openEstimate(page: Page, amountUsd: number, termMonths: number) {
  await openApp(page, null, { path: '/estimate' });
  for (let currentUsd = 20; currentUsd < amountUsd; currentUsd += 5) {
    await page.getByRole('slider').press('ArrowRight');
  }
  await page.getByRole('combobox', { name: 'Term' }).selectOption(String(termMonths));
}

test("acceptance 1: a new user's slider stops at US$50", async ({ page, server }) => {
  await openApp(page, await server.createBorrower(), { path: '/apply' });
  await expect(page.getByText('We need your details first')).toBeVisible();
  const slider = page.getByRole('slider', { name: 'Amount to borrow' });
  await expect(slider).toHaveAttribute('aria-valuenow', '20');

  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 30, y + height / 2, { steps: 12 });
  await page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuenow', '50');
  await expect(page.getByRole('button', { name: '$5.00 more' })).toBeDisabled();
  await checkScreen(page, 'apply-incomplete-en');
});

test('acceptance 2: US$100 for 3 months shows every cost', async ({ page }) => {
  await openEstimate(page, 100, 3);

  for (const name of [
    'Interest: $4.50',
    'Service fee: $2.00',
    'Total repayable: $106.50',
    'APR: 26.07%',
  ]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await expect(page.getByRole('group', { name: /^Installment .*: \$35\.50$/ })).toHaveCount(3);
  await checkScreen(page, 'estimate-en');
});

test('acceptance 3: the shortest term is 61 days, at an APR of 29.92%', async ({ page }) => {
  await openEstimate(page, 100, 2);

  await expect(page.getByRole('group', { name: 'Total repayable: $105.00' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'APR: 29.92%' })).toBeVisible();
  await expect(page.getByRole('option')).toHaveText(['2 months (61 days)', '3 months (91 days)']);
});

test('the estimate goes to US$150 and states the first limit', async ({ page }) => {
  const t = loadTranslator('km');
  await openApp(page, null, { path: '/estimate', language: 'km' });
  await page.getByRole('slider').press('End');

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '150');
  await expect(page.getByText(t('calculator.firstLimit', { firstLimit: '$50.00' }))).toBeVisible();
  await checkScreen(page, 'estimate-km');
});

test('the calculator works offline, and its draft survives a reload', async ({
  page,
  context,
  server,
}) => {
  await openApp(page, await server.createApplicant(), { path: '/apply' });
  await page.getByRole('slider').waitFor();

  await context.setOffline(true);
  await page.getByRole('button', { name: '$5.00 more' }).click();
  await page.getByRole('combobox', { name: 'Term' }).selectOption('3');
  const total = page.getByRole('group', { name: 'Total repayable: $26.63' });
  await expect(total).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Submit application Needs a connection' }),
  ).toBeDisabled();

  await context.setOffline(false);
  await page.reload();
  await expect(total).toBeVisible();
});

test('a name mismatch blocks Submit and links to the bank details', async ({ page, server }) => {
  const t = loadTranslator('km');
  const borrower = await server.createApplicant({ abaHolderName: 'SAMPLE RELATIVE' });
  await openApp(page, borrower, { path: '/apply', language: 'km' });

  await expect(page.getByText(t('calculator.blocks.name_mismatch.title'))).toBeVisible();
  await expect(page.getByRole('button', { name: t('calculator.submit') })).toBeDisabled();
  await checkScreen(page, 'apply-incomplete-km');
  await page.getByRole('button', { name: t('calculator.blocks.name_mismatch.action') }).click();
  await expect(page.getByRole('textbox', { name: t('common.profile.abaHolderName') })).toHaveValue(
    'SAMPLE RELATIVE',
  );
});

test('an active loan blocks the calculator and links to the loan', async ({ page, server }) => {
  const { borrower, loan } = await server.createActiveLoan();
  await openApp(page, borrower, { path: '/apply' });

  await expect(page.getByText('You already have a loan')).toBeVisible();
  await expect(page.getByRole('slider')).toBeHidden();
  await checkScreen(page, 'apply-blocked-en');
  await page.getByRole('button', { name: 'See my loan' }).click();
  await expect(page).toHaveURL(`/loan/${loan.id}`);
});

for (const language of LANGUAGES) {
  test(`a borrower applies and sees when to expect a decision (${language})`, async ({
    page,
    server,
  }) => {
    const t = loadTranslator(language);
    const borrower = await server.createApplicant();
    await openApp(page, borrower, { path: '/apply', language });
    await page.getByRole('slider').click();
    await checkScreen(page, `apply-${language}`);

    await page.getByRole('button', { name: t('calculator.submit') }).click();
    await checkScreen(page, `apply-sheet-${language}`);
    await page.getByRole('button', { name: t('calculator.confirm') }).click();

    await expect(page.getByText(t('application.pendingTitle'))).toBeVisible();
    await expect(page.getByRole('listitem').nth(2)).toContainText(/12 \S+ 2027/);
    await checkScreen(page, `application-pending-${language}`);
    expect((await borrower.callRoute('getHome', {})).application).toMatchObject({
      amountUsd: 35,
      termMonths: 2,
    });
  });
}
