import { LANGUAGES } from '@ponleu/contract';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { loadTranslator } from './support/translations';

for (const language of LANGUAGES) {
  const t = loadTranslator(language);

  test(`a message opens its loan and becomes read (${language})`, async ({ page, server }) => {
    const { borrower, loan } = await server.createActiveLoan();
    server.setTime('2027-02-12T10:00:00');
    await server.recordPayment(loan, '10.00');
    await openApp(page, borrower, { path: '/inbox', language });
    const paymentMessage = page.getByRole('button', { name: '$7.75' });
    await expect(page.getByText(t('inbox.unreadCount', { count: 3 }))).toBeVisible();
    await expect(paymentMessage).toBeVisible();
    await checkScreen(page, `inbox-${language}`);

    await paymentMessage.click();
    await expect(page).toHaveURL(`/loan/${loan.id}`);
    await page.getByRole('button', { name: t('common.goBack') }).click();
    await expect(page.getByText(t('inbox.unreadCount', { count: 2 }))).toBeVisible();
    await expect(paymentMessage.getByText(t('inbox.unread'), { exact: true })).toBeHidden();
  });
}

test('one button marks every message as read', async ({ page, server }) => {
  const { borrower } = await server.createActiveLoan();
  await openApp(page, borrower, { path: '/inbox' });
  const unreadPills = page.getByText('New', { exact: true });
  await expect(unreadPills).toHaveCount(2);
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(unreadPills).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Mark all as read' })).toBeHidden();
});
