import type { Page } from '@playwright/test';
import { formatDate } from '@ponleu/contract';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openApp } from './support/open-app';
import { STAFF_LAYOUTS } from './support/staff-layouts';
import { loadTranslator } from './support/translations';

for (const { language, width } of STAFF_LAYOUTS) {
  const t = loadTranslator(language);
  const clickButton = (page: Page, key: string, values = {}) =>
    getButton(page, t(key, values)).click();

  /** Checks the open sheet, then confirms it. */
  async function confirmSheet(page: Page, key: string, values = {}) {
    const button = getButton(page.getByRole('dialog'), t(key, values));
    await expect(button).toBeEnabled();
    await checkScreen(page, `${key}-${language}`);
    await button.click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  test.describe(`an officer at ${width} wide, in ${language}`, () => {
    test.use({ viewport: { width, height: 800 } });

    test('works through the queue, with the next application open each time', async ({
      page,
      server,
    }) => {
      for (const fullName of ['SAMPLE KEO', 'SAMPLE TAKEN', 'SAMPLE OUK', 'SAMPLE PEN']) {
        await server.createApplication({ profile: { fullName } });
      }
      const colleague = await server.createStaff('officer');
      const listQueue = async () => (await colleague.callRoute('listQueue', {})).items;
      await colleague.callRoute('getApplication', { params: { id: (await listQueue())[1].id } });
      await openApp(page, await server.getOfficer(), { path: '/staff/queue', language });
      const firstRow = page.getByRole('button', { name: 'SAMPLE KEO' });
      await expect(firstRow).toBeVisible();
      await checkScreen(page, `queue-${language}`);

      await firstRow.click();
      await clickButton(page, 'common.documents.id_front');
      await expect(page.getByRole('dialog').getByRole('img')).toBeVisible();
      await checkScreen(page, `viewer-${language}`);
      await clickButton(page, 'common.close');
      await checkScreen(page, `review-${language}`);
      await clickButton(page, 'review.approve');
      await confirmSheet(page, 'review.confirmApprove');

      await expect(page.getByRole('heading', { name: 'SAMPLE OUK' })).toBeVisible();
      await clickButton(page, 'review.retake');
      await page.getByRole('checkbox', { name: t('common.documents.selfie') }).click();
      await confirmSheet(page, 'review.confirmRetake');

      await expect(page.getByRole('heading', { name: 'SAMPLE PEN' })).toBeVisible();
      await expect(page.getByText(t('review.retakeSent', { name: 'SAMPLE OUK' }))).toBeVisible();
      await clickButton(page, 'review.decline');
      await page.getByRole('radio', { name: t('common.declineReasons.existing_debt') }).click();
      await confirmSheet(page, 'review.confirmDecline');

      expect(await listQueue()).toMatchObject([
        { fullName: 'SAMPLE TAKEN' },
        { fullName: 'SAMPLE OUK', retakes: [{ kind: 'selfie' }] },
      ]);
    });

    test('claims a payout and marks it as sent', async ({ page, server }) => {
      const { borrower, loan } = await server.createSignedLoan({
        profile: { abaAccountNo: '000777888' },
      });
      server.advanceDays(1);
      await openApp(page, await server.getOfficer(), { path: '/staff/payouts', language });

      await clickButton(page, 'payouts.claim');
      await expect(page.getByText('000 777 888')).toBeVisible();
      await checkScreen(page, `payouts-${language}`);
      await clickButton(page, 'payouts.markSent');
      await page.getByLabel(t('common.terms.bankTxnId')).fill('SENT-1');
      await page.getByLabel(t('payouts.sentOn')).selectOption('2027-01-11');
      await confirmSheet(page, 'payouts.confirmSent', { amount: '$50.00' });

      await expect(page.getByText(t('payouts.emptyTitle'))).toBeVisible();
      const sent = await borrower.callRoute('getLoan', { params: { id: loan.id } });
      expect(sent).toMatchObject({ bankTxnId: 'SENT-1', nextDueDate: '2027-02-10' });
    });

    test('takes over a payout, releases it, and cancels it', async ({ page, server }) => {
      const { loan } = await server.createSignedLoan({ profile: { fullName: 'SAMPLE KEO' } });
      const colleague = await server.createStaff('officer', 'Sample Bopha');
      await colleague.callRoute('claimPayout', { params: { id: loan.id }, body: {} });
      await openApp(page, await server.getOfficer(), { path: '/staff/payouts', language });

      await clickButton(page, 'payouts.takeOver');
      await expect(
        page.getByText(t('payouts.takeOverWarning', { officer: 'Sample Bopha' })),
      ).toBeVisible();
      await confirmSheet(page, 'payouts.confirmTakeOver');
      await clickButton(page, 'payouts.release');
      await confirmSheet(page, 'payouts.confirmRelease');
      await clickButton(page, 'payouts.claim');
      await clickButton(page, 'payouts.cancel');
      await page.getByLabel(t('common.terms.reason')).fill('The account is closed');
      await confirmSheet(page, 'payouts.cancel');

      await expect(
        page.getByText(t('payouts.cancelled', { amount: '$50.00', name: 'SAMPLE KEO' })),
      ).toBeVisible();
    });

    test('finds a borrower and their records', async ({ page, server }) => {
      const { borrower, loan } = await server.createActiveLoan({
        profile: { fullName: 'SAMPLE KEO MALIS' },
      });
      await borrower.callRoute('createTicket', { body: { message: 'May I pay on Sunday?' } });
      await openApp(page, await server.getOfficer(), { path: '/staff/search', language });

      await page.getByLabel(t('search.label')).fill('malis');
      await expect(page.getByRole('button', { name: 'SAMPLE KEO MALIS' })).toBeVisible();
      await page.getByLabel(t('search.label')).fill(loan.paymentRef);
      await expect(page.getByRole('button', { name: t('search.openLoan') })).toBeVisible();
      await checkScreen(page, `search-${language}`);
      await page.getByRole('button', { name: 'SAMPLE KEO MALIS' }).click();
      await expect(page.getByText('May I pay on Sunday?')).toBeVisible();
      await checkScreen(page, `borrower-${language}`);
      await page.getByRole('button', { name: loan.paymentRef }).click();

      await expect(page).toHaveURL(`/staff/loans/${loan.id}`);
    });

    test('adds a holiday and removes it', async ({ page, server }) => {
      await openApp(page, await server.getOfficer(), { path: '/staff/holidays', language });
      const selectPart = (part: string, value: string) =>
        page
          .getByLabel(`${t('holidays.date')}: ${t(`common.dateParts.${part}`)}`)
          .selectOption(value);

      await clickButton(page, 'holidays.add');
      await selectPart('day', '20');
      await selectPart('month', '01');
      await selectPart('year', '2027');
      await page.getByRole('textbox', { name: t('holidays.name') }).fill('Sample Day');
      await confirmSheet(page, 'common.save');
      await expect(page.getByText('Sample Day')).toBeVisible();
      await checkScreen(page, `holidays-${language}`);
      await clickButton(page, 'holidays.removeDate', { date: formatDate('2027-01-20', language) });
      await confirmSheet(page, 'holidays.remove');

      await expect(page.getByText('Sample Day')).toBeHidden();
    });
  });
}
