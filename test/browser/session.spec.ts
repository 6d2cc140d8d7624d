import type { Page } from '@playwright/test';
import { formatPhone, LANGUAGES } from '@ponleu/contract';
import { HOUR_MS, MINUTE_MS } from '@ponleu/rules';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { openApp, signInThroughUi } from './support/open-app';
import { loadTranslator } from './support/translations';

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
}

test('an expired access token is refreshed once, and the session survives a reload', async ({
  page,
  server,
}) => {
  const { borrower, loan } = await server.createActiveLoan();
  server.advanceTime(2 * MINUTE_MS);
  await openApp(page, null);
  await signInThroughUi(page, borrower.credentials);
  await expect(page.getByText(`$${loan.balance}`).first()).toBeVisible();
  let refreshCount = 0;
  page.on('request', (request) => {
    if (request.url().endsWith('/auth/refresh')) refreshCount += 1;
  });

  server.advanceTime(HOUR_MS);
  const { loan: updatedLoan } = await server.recordPayment(loan, '1.11');
  await page.reload();

  await expect(page.getByText(`$${updatedLoan.balance}`).first()).toBeVisible();
  expect(refreshCount).toBe(1);
});

test('a session that the server has ended leads to Welcome, which says so', async ({
  page,
  server,
}) => {
  const borrower = await server.createBorrower();
  server.advanceTime(2 * MINUTE_MS);
  await openApp(page, null);
  await signInThroughUi(page, borrower.credentials);
  await page.goto('about:blank');

  await borrower.callRoute('deleteAccount', {});
  await page.goto('/home');

  await expect(page.getByText('You have been signed out')).toBeVisible();
});

test('the next person on a device finds nothing of the previous one', async ({ page, server }) => {
  const { borrower, loan } = await server.createActiveLoan({
    profile: { fullName: 'SAMPLE FIRST' },
  });
  const nextBorrower = await server.createApplicant({ fullName: 'SAMPLE SECOND' });
  server.advanceTime(2 * MINUTE_MS);
  await openApp(page, borrower, { path: '/support' });
  await page.getByRole('textbox').fill('An unsent question');
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect.poll(() => readStorage(page)).toContain(loan.paymentRef);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signInThroughUi(page, nextBorrower.credentials);

  await expect(page.getByText('SAMPLE SECOND')).toBeVisible();
  const deviceContent = (await readStorage(page)) + (await page.content());
  for (const value of [
    'SAMPLE FIRST',
    'An unsent question',
    borrower.id,
    borrower.phone,
    loan.paymentRef,
  ])
    expect(deviceContent).not.toContain(value);
});

test('two tabs hold two users', async ({ page, context, server }) => {
  const borrower = await server.createBorrower();
  await openApp(page, borrower, { path: '/settings' });
  const officerPage = await context.newPage();
  await openApp(officerPage, await server.createStaff('officer'));

  await page.reload();

  await expect(page.getByText(formatPhone(borrower.phone))).toBeVisible();
  await expect(officerPage).toHaveURL('/staff/queue');
});

test('after an offline restart, Home shows the last figures', async ({ page, server }) => {
  const { borrower, loan } = await server.createActiveLoan();
  await openApp(page, borrower);
  await expect.poll(() => readStorage(page)).toContain(loan.paymentRef);

  // A phone has the app's files without a connection, so only the API is cut off.
  await page.route('/api/**', (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();

  await expect(page.getByText('You are offline').first()).toBeVisible();
  await expect(page.getByText(`$${loan.balance}`).first()).toBeVisible();
});

test('a change of language reaches the server and reloads its texts', async ({ page, server }) => {
  const { borrower } = await server.createActiveLoan();
  await openApp(page, borrower);
  await page.getByRole('tab', { name: 'Settings' }).click();

  const languageResponse = page.waitForResponse('/api/account/language');
  await page.getByRole('radio', { name: 'ខ្មែរ' }).click();
  expect((await languageResponse).request().postDataJSON()).toEqual({ language: 'km' });

  borrower.language = 'km';
  const { recentMessages } = await borrower.callRoute('getHome', {});
  await page.getByRole('tab', { name: 'ទំព័រដើម' }).click();
  await expect(page.getByText(recentMessages[0].title).first()).toBeVisible();
});

test('deletion is refused while a loan is active', async ({ page, server }) => {
  const { borrower } = await server.createActiveLoan();
  await openApp(page, borrower, { path: '/settings' });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('alert')).toContainText('cannot be deleted while you have a loan');
});

for (const language of LANGUAGES) {
  test(`deletion erases the photos and clears the device (${language})`, async ({
    page,
    server,
  }) => {
    const t = loadTranslator(language);
    const { borrower } = await server.createOffer();
    await openApp(page, borrower, { path: '/settings', language });
    await expect.poll(() => readStorage(page)).toContain('SAMPLE BORROWER');
    await checkScreen(page, `settings-${language}`);
    await page.getByRole('button', { name: t('settings.signOut') }).click();
    await checkScreen(page, `sign-out-${language}`);
    await page.getByRole('button', { name: t('common.close') }).click();

    await page.getByRole('button', { name: t('settings.deletion.title') }).click();
    await checkScreen(page, `deletion-${language}`);
    await page.getByRole('button', { name: t('settings.deletion.confirm') }).click();

    await expect(page.getByText(t('auth.welcome.accountDeleted'))).toBeVisible();
    await expect.poll(() => readStorage(page)).not.toContain(borrower.id);
    expect(server.services.files.files.size).toBe(0);
  });
}
