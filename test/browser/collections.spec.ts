import type { Page } from '@playwright/test';
import { formatDateTime } from '@ponleu/contract';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { STAFF_LAYOUTS } from './support/staff-layouts';
import { loadTranslator } from './support/translations';

const NEXT_MORNING = new Date('2027-02-17T08:00:00+07:00');

/** Records each tel: navigation, and cancels it so that no external program starts. */
async function recordDialledUrls(page: Page) {
  const urls: string[] = [];
  await page.exposeFunction('recordDialledUrl', (url: string) => urls.push(url));
  await page.addInitScript(() => {
    navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('tel:')) return;
      event.preventDefault();
      window.recordDialledUrl(event.destination.url);
    });
  });
  return urls;
}

for (const { language, width } of STAFF_LAYOUTS) {
  const t = loadTranslator(language);

  test(`a collector's working day (${language}, ${width} wide)`, async ({ page, server }) => {
    const getButton = (key: string) => page.getByRole('button', { name: t(key), exact: true });
    const sheet = page.getByRole('dialog');
    const { borrower, loan } = await server.createActiveLoan({
      profile: { fullName: 'SAMPLE CHANTHOU' },
    });
    server.setTime('2027-02-16T07:30:00');
    const dialledUrls = await recordDialledUrls(page);
    await page.setViewportSize({ width, height: 844 });
    await openApp(page, await server.createStaff('collector'), { language });

    await test.step('contact is blocked before 08:00', async () => {
      await expect(page.getByText(t('collections.daysPastDue', { count: 6 }))).toBeVisible();
      await expect(page.getByText(t('collections.blocks.outside_contact_hours'))).toBeVisible();
      await expect(getButton('collections.call')).toBeDisabled();
      await expect(getButton('collections.openLoan')).toBeHidden();
    });

    await test.step('a call is logged, dialled and given an outcome', async () => {
      server.setTime('2027-02-16T09:00:00');
      await page.reload();
      await getButton('collections.call').click();
      await checkScreen(page, `call-${language}`);
      await getButton('collections.confirmCall').click();
      await expect.poll(() => dialledUrls).toEqual([`tel:${borrower.phone}`]);
      await sheet.getByRole('textbox').fill('Will pay after work');
      await checkScreen(page, `call-outcome-${language}`);
      await getButton('collections.saveOutcome').click();
      await expect(sheet).toBeHidden();
      await expect(page.getByText('Will pay after work')).toBeVisible();
      await checkScreen(page, `overdue-${language}`);
    });

    await test.step('the fixed text is shown before it is sent', async () => {
      for (const channel of ['sms', 'in_app']) {
        await getButton('collections.sendText').click();
        await sheet.getByRole('radio', { name: t(`collections.channels.${channel}`) }).click();
        await expect(sheet.getByText(/.+ \$21\.75 .+/)).toBeVisible();
        await checkScreen(page, `text-${channel}-${language}`);
        await getButton('collections.confirmText').click();
        await expect(sheet).toBeHidden();
      }
    });

    await test.step('the third contact blocks more until the next morning', async () => {
      const time = formatDateTime(NEXT_MORNING, language);
      await expect(page.getByText(t('collections.allowedAt', { time }))).toBeVisible();
      await expect(getButton('collections.sendText')).toBeDisabled();
      await getButton('collections.log').click();
      await expect(sheet.getByText('Sample collector')).toHaveCount(3);
      await checkScreen(page, `contact-log-${language}`);
    });

    await test.step('a payment notice is shown, and the payment removes the loan', async () => {
      await borrower.callRoute('createNotice', {
        params: { id: loan.id },
        body: { amount: '21.75' },
      });
      await page.reload();
      await expect(page.getByText(t('collections.paidNoticeTitle'))).toBeVisible();
      await checkScreen(page, `overdue-blocked-${language}`);
      await server.recordPayment(loan, '21.75');
      await page.reload();
      await expect(page.getByText(t('collections.emptyTitle'))).toBeVisible();
    });
  });
}

test.describe('an officer on the overdue list', () => {
  test.beforeEach(async ({ server }) => {
    await server.createActiveLoan();
    server.setTime('2027-02-16T17:50:00');
  });

  test('the dialler stays closed when the server refuses the call', async ({ page, server }) => {
    const dialledUrls = await recordDialledUrls(page);
    await openApp(page, await server.getOfficer(), { path: '/staff/overdue' });
    await page.getByRole('button', { name: 'Call', exact: true }).click();
    server.setTime('2027-02-16T18:00:00');
    await page.getByRole('button', { name: 'Log the call and dial' }).click();
    await expect(page.getByRole('alert')).toContainText('next allowed on 17 February 2027, 08:00');
    expect(dialledUrls).toEqual([]);
  });

  test('closing a sheet asks before it discards a note', async ({ page, server }) => {
    await openApp(page, await server.getOfficer(), { path: '/staff/overdue' });
    await page.getByRole('button', { name: 'Send text' }).click();
    await page.getByRole('textbox').fill('Asked for a reminder');
    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await checkScreen(page, 'discard-note');
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await expect(page.getByRole('textbox')).toHaveValue('Asked for a reminder');
  });

  test('a row links to its loan', async ({ page, server }) => {
    await openApp(page, await server.getOfficer(), { path: '/staff/overdue' });
    await page.getByRole('button', { name: 'Open loan' }).click();
    await expect(page).toHaveURL(/\/staff\/loans\/[\da-f-]{36}$/);
    await expect(page.getByRole('button', { name: 'Go back' })).toBeVisible();
  });
});
