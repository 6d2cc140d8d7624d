import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openApp } from './support/open-app';
import { fillPaymentForm } from './support/payment-form';
import { STAFF_LAYOUTS } from './support/staff-layouts';
import { loadTranslator } from './support/translations';

for (const { language, width } of STAFF_LAYOUTS) {
  const t = loadTranslator(language);

  test(`an officer records a noticed transfer on the date received (${language}, ${width} wide)`, async ({
    page,
    server,
  }) => {
    const { borrower, loan } = await server.createActiveLoan({
      profile: { fullName: 'SAMPLE MALIS' },
    });
    server.advanceDays(36);
    await borrower.callRoute('createNotice', {
      params: { id: loan.id },
      body: { amount: '17.75' },
    });
    await page.setViewportSize({ width, height: 844 });
    await openApp(page, await server.getOfficer(), { path: '/staff/payments', language });

    await page.getByRole('tab', { name: t('payments.notices.tab') }).click();
    await checkScreen(page, `notices-${language}`);
    await page.getByRole('button', { name: t('payments.notices.record') }).click();
    await expect(page.getByRole('dialog').getByText('SAMPLE MALIS')).toBeVisible();
    await page.getByRole('textbox', { name: t('common.terms.bankTxnId') }).fill('IN-1');
    await page.getByRole('button', { name: t('payments.review') }).click();
    await expect(page.getByText(t('payments.receivedOnMissing'))).toBeVisible();
    await checkScreen(page, `payment-form-${language}`);
    await page.getByRole('combobox', { name: t('payments.receivedOn') }).selectOption('2027-02-13');
    await page.getByRole('button', { name: t('payments.review') }).click();
    await expect(
      page.getByRole('group', { name: `${t('loan.feesTotal')}: $4.00 → $0.00` }),
    ).toBeVisible();
    await checkScreen(page, `payment-preview-${language}`);
    await page.getByRole('button', { name: t('payments.confirm'), exact: true }).click();

    await expect(page.getByText(t('payments.notices.emptyTitle'))).toBeVisible();
    await page.getByRole('tab', { name: t('payments.recent.tab') }).click();
    await expect(page.getByText(`${loan.paymentRef} · IN-1`)).toBeVisible();
    await checkScreen(page, `payments-${language}`);
  });
}

test('a mistyped reference is named as it is typed', async ({ page, server }) => {
  await openApp(page, await server.getOfficer(), { path: '/staff/payments' });
  await page.getByRole('button', { name: 'Record a payment' }).click();
  await page.getByRole('textbox', { name: 'Reference' }).fill('0000-0001');

  await expect(page.getByRole('alert')).toContainText('This reference is mistyped');
});

test('a repeated bank ID is named before anything is recorded', async ({ page, server }) => {
  const { loan } = await server.createActiveLoan();
  const { payment } = await server.recordPayment(loan, '5.00');
  await openApp(page, await server.getOfficer(), { path: '/staff/payments' });
  await fillPaymentForm(page, { ...payment, paymentRef: loan.paymentRef });

  await expect(page.getByRole('alert')).toContainText(
    `${payment.bankTxnId} is already recorded, for $5.00`,
  );
  await expect(page.getByRole('button', { name: 'Record payment' })).toBeDisabled();
});

test('a payment that is recorded far down the notices is confirmed in view', async ({
  page,
  server,
}) => {
  for (let noticeCount = 0; noticeCount < 8; noticeCount += 1) {
    const { borrower, loan } = await server.createActiveLoan();
    await borrower.callRoute('createNotice', { params: { id: loan.id }, body: { amount: '5' } });
  }
  await openApp(page, await server.getOfficer(), { path: '/staff/payments' });
  await page.getByRole('tab', { name: 'I have paid' }).click();

  await getButton(page, 'Record it').nth(7).click();
  await page.getByRole('textbox', { name: 'Bank transaction ID' }).fill('IN-1');
  await page.getByRole('combobox', { name: 'Date received' }).selectOption('2027-01-11');
  await getButton(page, 'See what it does').click();
  await getButton(page, 'Record payment').click();

  await expect(page.getByText('Payment recorded.')).toBeInViewport();
});
