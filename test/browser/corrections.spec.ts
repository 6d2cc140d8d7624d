import type { Page } from '@playwright/test';
import { LANGUAGES, type Language, type Loan } from '@ponleu/contract';
import type { TestServer } from '../support/test-server';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { loadTranslator } from './support/translations';

async function openLoan(page: Page, server: TestServer, loan: Loan, language: Language = 'en') {
  await openApp(page, await server.getOfficer(), { path: `/staff/loans/${loan.id}`, language });
}

async function submitReason(page: Page, reason: string, language: Language = 'en') {
  const t = loadTranslator(language);
  await page.getByRole('textbox', { name: t('common.terms.reason') }).fill(reason);
  await page.getByRole('button', { name: t('corrections.review') }).click();
}

for (const language of LANGUAGES) {
  const t = loadTranslator(language);

  test(`the refund sheet hides an unclaimed payout's account (${language})`, async ({
    page,
    server,
  }) => {
    const { borrower, loan } = await server.createActiveLoan();
    await server.recordPayment(loan, '60.00');
    await server.createSignedLoan({ borrower });
    await openLoan(page, server, loan, language);

    await page.getByRole('button', { name: t('corrections.kinds.refund.title') }).click();

    await expect(page.getByRole('dialog')).toContainText(t('review.accountHidden'));
    await checkScreen(page, `refund-hidden-${language}`);
  });

  test(`an officer records an owed refund (${language})`, async ({ page, server }) => {
    const profile = { fullName: 'SAMPLE CHANTHOU', abaAccountNo: '000246810' };
    const { loan } = await server.createActiveLoan({ profile });
    await server.recordPayment(loan, '60.00');
    await openApp(page, await server.getOfficer(), { path: '/staff/refunds', language });
    const refundCard = page.getByRole('button', { name: /SAMPLE CHANTHOU \$8\.25/ });
    await refundCard.waitFor();
    await checkScreen(page, `refunds-${language}`);

    await refundCard.click();
    await page.getByText(t('audit.actions.payment_recorded')).waitFor();
    await checkScreen(page, `staff-loan-${language}`);
    await page.getByRole('button', { name: t('corrections.kinds.refund.title') }).click();
    await expect(page.getByText('000 246 810')).toBeVisible();
    await page.getByRole('textbox', { name: t('common.terms.bankTxnId') }).fill('900FT-REFUND');
    await checkScreen(page, `refund-form-${language}`);
    await submitReason(page, 'Paid too much', language);
    await expect(page.getByText('$8.25 → $0.00')).toBeVisible();
    await checkScreen(page, `refund-review-${language}`);
    const confirmLabel = t('corrections.kinds.refund.confirm', { amount: '$8.25' });
    await page.getByRole('button', { name: confirmLabel }).click();

    await expect(page.getByText(t('corrections.kinds.refund.done'))).toBeVisible();
    await page.getByRole('button', { name: t('common.goBack') }).click();
    await expect(page.getByText(t('corrections.refunds.emptyTitle'))).toBeVisible();
  });

  test(`the preview of undoing a payout says that nothing is owed (${language})`, async ({
    page,
    server,
  }) => {
    const { loan } = await server.createActiveLoan();
    server.advanceDays(35);
    await openLoan(page, server, loan, language);

    await page.getByRole('button', { name: t('corrections.kinds.undo.title') }).click();
    await submitReason(page, 'The transfer failed', language);

    const sheet = page.getByRole('dialog');
    await expect(sheet).toContainText(t('loan.nothingOwedAfter', { amount: '$56.25' }));
    await expect(sheet).not.toContainText(t('common.terms.payoff'));
    await checkScreen(page, `undo-review-${language}`);
  });
}

test('a refused waiver keeps what was typed', async ({ page, server }) => {
  const { loan } = await server.createActiveLoan();
  server.advanceDays(35);
  await openLoan(page, server, loan);
  await page.getByRole('button', { name: 'Waive late fees' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('៩');
  await submitReason(page, 'In hospital');

  await expect(page.getByRole('alert')).toContainText('At most $3.00');
  await expect(page.getByRole('button', { name: 'Waive $9.00' })).toBeDisabled();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue('In hospital');
});

test('a waiver whose reply is lost is stored once', async ({ page, server }) => {
  const { borrower, loan } = await server.createActiveLoan();
  server.advanceDays(35);
  await openLoan(page, server, loan);
  await page.getByRole('button', { name: 'Waive late fees' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1');
  await submitReason(page, 'In hospital');
  await page.route('**/waivers', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await page.getByRole('button', { name: 'Waive $1.00' }).click();
  await expect(page.getByRole('alert')).toContainText('could not reach');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await submitReason(page, 'In hospital');
  await page.getByRole('button', { name: 'Waive $1.00' }).click();

  await expect(page.getByText('The late fees are waived')).toBeVisible();
  expect((await borrower.callRoute('getLoan', { params: loan })).adjustments).toHaveLength(1);
});

test.describe('on a wide screen', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('a reversal shows the late fees that it would bring back', async ({ page, server }) => {
    const { loan } = await server.createActiveLoan();
    await server.recordPayment(loan, '17.75');
    server.advanceDays(35);
    await openLoan(page, server, loan);
    await page.getByRole('listitem').first().waitFor();
    await checkScreen(page, 'staff-loan');

    await page.getByRole('button', { name: 'Reverse: Payment, $17.75' }).click();
    await submitReason(page, 'Belongs to another loan');
    await expect(page.getByText('$0.00 → $3.00')).toBeVisible();
    await checkScreen(page, 'reversal-review');
    await page.getByRole('button', { name: 'Reverse $17.75' }).click();

    await expect(
      page.getByRole('listitem').filter({ hasText: 'Belongs to another loan' }),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: /^Reverse/ })).toHaveCount(0);
  });

  test('an undone payout returns to Payouts', async ({ page, server }) => {
    const { loan } = await server.createActiveLoan();
    await openLoan(page, server, loan);

    await page.getByRole('button', { name: 'Undo the payout' }).click();
    await submitReason(page, 'The transfer failed');
    await page.getByRole('button', { name: 'Undo the $50.00 payout' }).click();
    await page.getByRole('button', { name: 'Open Payouts' }).click();

    await expect(page).toHaveURL('/staff/payouts');
  });
});
