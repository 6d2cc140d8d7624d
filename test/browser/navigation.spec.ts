import { LANGUAGES } from '@ponleu/contract';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openApp } from './support/open-app';
import { loadTranslator } from './support/translations';

test("a link to another role's screen leads home", async ({ page, server }) => {
  const borrower = await server.createBorrower();
  const officer = await server.createStaff('officer');
  const collector = await server.createStaff('collector');
  const links = [
    { user: null, path: '/repay', expectedPath: '/welcome' },
    { user: borrower, path: '/staff/queue', expectedPath: '/home' },
    { user: officer, path: '/kyc', expectedPath: '/staff/queue' },
    { user: collector, path: '/staff/payments', expectedPath: '/staff/overdue' },
    { user: collector, path: `/staff/borrowers/${borrower.id}`, expectedPath: '/staff/overdue' },
  ];

  for (const { user, path, expectedPath } of links) {
    await openApp(page, user, { path });
    await expect(page).toHaveURL(({ pathname }) => pathname === expectedPath);
  }
});

test('a collector has the Overdue and Settings tabs only', async ({ page, server }) => {
  await openApp(page, await server.createStaff('collector'));

  const tabs = page.getByRole('tablist', { name: 'Main menu' }).getByRole('tab');
  await expect(tabs).toContainText(['Overdue', 'Settings']);
  await expect(tabs).toHaveCount(2);
});

test('the Inbox tab announces its unread count', async ({ page, server }) => {
  const { borrower } = await server.createOffer();
  await openApp(page, borrower);

  await expect(page.getByRole('tab', { name: 'Inbox 1 unread' })).toBeVisible();
});

test.describe('on a wide screen', () => {
  test.use({ viewport: { width: 1280, height: 720 } });

  test('the sidebar stays beside a detail screen, and Back returns to the search', async ({
    page,
    server,
  }) => {
    await server.createApplication({ profile: { fullName: 'SAMPLE SIDEBAR' } });
    await openApp(page, await server.getOfficer());
    const searchTab = page.getByRole('tab', { name: 'Find a borrower' });
    await searchTab.click();
    await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('SAMPLE SIDEBAR');
    await page.keyboard.press('Enter');

    await page.getByRole('button', { name: 'SAMPLE SIDEBAR' }).click();
    await expect(page).toHaveURL(/staff\/borrowers/);
    await expect(searchTab).toHaveAttribute('aria-selected', 'true');
    await checkScreen(page, 'sidebar');

    await page.getByRole('button', { name: 'Go back' }).click();
    await expect(page).toHaveURL(/staff\/search/);
  });
});

test('a screen that crashes offers a way back to Home', async ({ page, server }) => {
  await page.route(/\/api\/loans(\?|$)/, (route) =>
    route.fulfill({ json: { items: [null], nextCursor: null } }),
  );
  await openApp(page, await server.createBorrower(), { path: '/history' });
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await checkScreen(page, 'crash');

  await page.getByRole('button', { name: 'Back to the start' }).click();

  await expect(page).toHaveURL('/home');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

for (const language of LANGUAGES) {
  const t = loadTranslator(language);

  test(`an officer on a phone signs out through More (${language})`, async ({ page, server }) => {
    await openApp(page, await server.createStaff('officer'), { language });

    await page.getByRole('tab', { name: t('navigation.destinations.more') }).click();
    await checkScreen(page, `more-${language}`);
    await page.getByRole('button', { name: t('navigation.destinations.settings') }).click();
    await checkScreen(page, `staff-settings-${language}`);
    await page.getByRole('button', { name: t('settings.signOut') }).click();

    await expect(page).toHaveURL('/welcome');
  });

  test(`the deletion guide and the not-found page need no sign-in (${language})`, async ({
    page,
  }) => {
    await openApp(page, null, { path: '/delete-account', language });
    await expect(page.getByText(t('settings.deletion.steps'))).toBeVisible();
    await checkScreen(page, `deletion-guide-${language}`);

    await page.goto('/no-such-page');
    await expect(page.getByText(t('navigation.notFoundTitle'))).toBeVisible();
    await checkScreen(page, `not-found-${language}`);
    await page.getByRole('button', { name: t('navigation.goHome') }).click();
    await expect(page).toHaveURL('/welcome');
  });
}

for (const destination of ['Find a borrower', 'Holidays']) {
  test(`Back leads from ${destination} to More on a phone`, async ({ page, server }) => {
    await openApp(page, await server.getOfficer(), { path: '/staff/more' });
    await page.getByText(destination, { exact: true }).click();

    await getButton(page, 'Go back').click();

    await expect(page).toHaveURL('/staff/more');
  });
}
