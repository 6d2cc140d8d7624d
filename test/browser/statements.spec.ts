import type { Page } from '@playwright/test';
import { buildCredits, buildStatement, commitStatement, listReceipts } from '../support/statements';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { STAFF_LAYOUTS } from './support/staff-layouts';
import { loadTranslator } from './support/translations';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).first().click();
}

for (const { language, width } of STAFF_LAYOUTS) {
  test.describe(`in ${language} at ${width} wide`, () => {
    const t = loadTranslator(language);
    test.use({ viewport: { width, height: 844 } });

    test('an officer pastes, previews and posts 200 credits', async ({ page, server }) => {
      const officer = await server.getOfficer();
      const { loan } = await server.createActiveLoan();
      const { payment } = await server.recordPayment(loan, '1.77');
      const credits = [
        ...buildCredits(197, [loan.paymentRef]),
        { remark: 'thanks' },
        { bankTxnId: '700FT2', amount: '72000', currency: 'KHR' },
        { bankTxnId: payment.bankTxnId },
      ];
      await openApp(page, officer, { path: '/staff/statements', language });
      await checkScreen(page, `statement-paste-${language}`);

      await page
        .getByRole('textbox', { name: t('statements.paste.label') })
        .fill(buildStatement(credits, '\t'));
      await clickButton(page, t('statements.paste.preview'));
      await page.getByRole('tab', { name: t('statements.outcomes.duplicate') }).waitFor();
      await checkScreen(page, `statement-preview-${language}`);
      await page.getByRole('tab', { name: t('statements.outcomes.duplicate') }).click();
      await expect(page.getByText('$1.77')).toBeVisible();

      await clickButton(page, t('statements.report.post'));
      await expect(page.getByRole('dialog').getByText('$1.97')).toBeVisible();
      await expect(page.getByRole('dialog')).toContainText(
        t('statements.report.notUsd', { count: 1 }),
      );
      await checkScreen(page, `statement-confirm-${language}`);
      await clickButton(page, t('statements.confirm.action'));
      await expect(page.getByText(t('statements.report.posted', { count: 197 }))).toBeVisible();
      await page.getByRole('tab', { name: '(2)' }).click();
      await checkScreen(page, `statement-result-${language}`);
      expect((await officer.callRoute('getLoan', { params: { id: loan.id } })).paidTotal).toBe(
        '3.74',
      );
    });

    test('an officer assigns a receipt to the suggested loan', async ({ page, server }) => {
      const officer = await server.getOfficer();
      const { loan } = await server.createActiveLoan({
        profile: { fullName: 'SAMPLE DARA', abaAccountNo: '000246810' },
      });
      const otherCredits = buildCredits(199, ['']).map((credit) => ({
        ...credit,
        sender: 'SAMPLE BOPHA',
      }));
      await commitStatement(officer, [...otherCredits, { remark: 'សងកម្ចី' }]);
      await openApp(page, officer, { path: '/staff/receipts', language });
      await page.getByRole('button', { name: loan.paymentRef }).waitFor();
      await checkScreen(page, `receipts-${language}`);

      await clickButton(page, loan.paymentRef);
      await expect(
        page.getByRole('dialog').getByRole('heading', { name: 'SAMPLE DARA' }),
      ).toBeVisible();
      await checkScreen(page, `receipt-assign-${language}`);
      await clickButton(page, t('statements.assign.action'));
      await expect(page.getByText(t('statements.assign.done'))).toBeVisible();
      await expect(page.getByText('SAMPLE DARA')).toHaveCount(0);
      expect((await officer.callRoute('getLoan', { params: { id: loan.id } })).paidTotal).toBe(
        '17.75',
      );
    });

    test('an officer marks a receipt as not a repayment', async ({ page, server }) => {
      const officer = await server.getOfficer();
      await commitStatement(officer, [{}]);
      await openApp(page, officer, { path: '/staff/receipts', language });
      await clickButton(page, t('statements.dismiss.title'));
      await page.getByRole('textbox', { name: t('common.terms.reason') }).fill('Bank interest');
      await checkScreen(page, `receipt-dismiss-${language}`);
      await clickButton(page, t('statements.dismiss.action'));
      await expect(page.getByText(t('statements.receipts.emptyTitles.unmatched'))).toBeVisible();
      expect(await listReceipts(officer, 'dismissed')).toMatchObject([
        { dismissalReason: 'Bank interest' },
      ]);
    });
  });
}

test("opening the next receipt clears the last one's confirmation", async ({ page, server }) => {
  const officer = await server.getOfficer();
  await commitStatement(officer, buildCredits(2, ['']));
  await openApp(page, officer, { path: '/staff/receipts' });
  await clickButton(page, 'Not a repayment');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Bank interest');
  await clickButton(page, 'Mark as not a repayment');
  const confirmation = page.getByText('The receipt was marked');
  await confirmation.waitFor();

  await clickButton(page, 'Assign to a loan');

  await expect(confirmation).toBeHidden();
});

test('a refused statement shows its line and keeps the text', async ({ page, server }) => {
  const text = 'Date\tAmount\tReference\n02/01/2027\t5.00\tx';
  await openApp(page, await server.getOfficer(), { path: '/staff/statements' });
  await page.getByRole('textbox', { name: 'Statement rows' }).fill(text);
  await clickButton(page, 'See what matches');
  await expect(page.getByRole('alert')).toContainText('Line 2: the date “02/01/2027” is ambiguous');
  await expect(page.getByRole('textbox', { name: 'Statement rows' })).toHaveValue(text);
  await checkScreen(page, 'statement-refused');
});

test('a refusal is in view on a small phone', async ({ page, server }) => {
  const t = loadTranslator('km');
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, await server.getOfficer(), { path: '/staff/statements', language: 'km' });
  await page.getByRole('textbox', { name: t('statements.paste.label') }).fill('No header');
  await clickButton(page, t('statements.paste.preview'));
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 0.5 });
});

test("a receipt that is dated before the loan is assigned on the officer's date", async ({
  page,
  server,
}) => {
  const officer = await server.getOfficer();
  const { loan } = await server.createActiveLoan();
  await commitStatement(officer, [{ time: 'Jan 11, 2026 09:30 AM' }]);
  await openApp(page, officer, { path: '/staff/receipts' });
  await clickButton(page, 'Assign to a loan');
  await page.getByRole('textbox', { name: 'Reference' }).fill(loan.paymentRef.toLowerCase());
  await page.getByRole('combobox', { name: 'Date received' }).selectOption('2027-01-11');
  await clickButton(page, 'Assign receipt');
  await expect(page.getByText('The receipt was posted')).toBeVisible();
  const { payments } = await officer.callRoute('getLoan', { params: { id: loan.id } });
  expect(payments).toMatchObject([{ receivedOn: '2027-01-11' }]);
});
