import { LANGUAGES } from '@ponleu/contract';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { loadTranslator } from './support/translations';

const QUESTION = 'ខ្ញុំបានផ្ទេរប្រាក់ ប៉ុន្តែភ្លេចដាក់លេខយោង។ តើខ្ញុំត្រូវធ្វើដូចម្ដេច?';
const REPLY = 'We found your transfer and added it to your loan.';

for (const language of LANGUAGES) {
  const t = loadTranslator(language);

  test(`a ticket is sent, answered and closed (${language})`, async ({ page, server }) => {
    const getButton = (key: string) => page.getByRole('button', { name: t(key), exact: true });
    const sheet = page.getByRole('dialog');
    const borrower = await server.createBorrower();
    await borrower.callRoute('saveProfile', {
      body: server.buildProfile({ fullName: 'SAMPLE SOKHA' }),
    });

    await test.step('the borrower reads the privacy summary and writes', async () => {
      await openApp(page, borrower, { path: '/support', language });
      await page.getByRole('button', { name: t('support.privacy.title') }).click();
      await expect(sheet).toContainText(t('support.privacy.excluded.body'));
      await checkScreen(page, `privacy-${language}`);
      await getButton('common.close').click();
      await page.getByRole('textbox', { name: t('support.messageLabel') }).fill(QUESTION);
      await getButton('support.send').click();
      await expect(page.getByText(t('tickets.stages.waiting'))).toBeVisible();
      await expect(page.getByRole('textbox')).toHaveValue('');
    });

    await test.step('an officer replies and closes the ticket', async () => {
      await openApp(page, await server.getOfficer(), { path: '/staff/tickets', language });
      await getButton('tickets.reply').click();
      await sheet.getByRole('textbox', { name: t('tickets.replyLabel') }).fill(REPLY);
      await checkScreen(page, `ticket-reply-${language}`);
      await getButton('tickets.send').click();
      await expect(page.getByText(t('tickets.stages.replied'), { exact: true })).toBeVisible();
      await checkScreen(page, `tickets-${language}`);
      await getButton('tickets.closeTicket').click();
      await checkScreen(page, `ticket-close-${language}`);
      await sheet.getByRole('button', { name: t('tickets.closeTicket') }).click();
      await expect(page.getByText(t('tickets.open.emptyTitle'))).toBeVisible();
    });

    await test.step('the inbox leads the borrower to the reply', async () => {
      await openApp(page, borrower, { path: '/inbox', language });
      await page.getByText(t('inbox.unread'), { exact: true }).click();
      await expect(page.getByText(REPLY)).toBeVisible();
      await expect(page.getByText(t('tickets.stages.closed'), { exact: true })).toBeVisible();
      await checkScreen(page, `support-${language}`);
    });
  });
}

test("a borrower's text survives a failed request and a reload", async ({ page, server }) => {
  await openApp(page, await server.createBorrower(), { path: '/support' });
  await page.getByRole('textbox').fill(QUESTION);
  await page.route('**/support', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByRole('alert')).toContainText('We could not reach Ponleu');
  await page.reload();
  await expect(page.getByRole('textbox')).toHaveValue(QUESTION);
});

test("an officer's reply survives closing its sheet", async ({ page, server }) => {
  const borrower = await server.createBorrower();
  await borrower.callRoute('createTicket', { body: { message: QUESTION } });
  await openApp(page, await server.getOfficer(), { path: '/staff/tickets' });
  const replyButton = page.getByRole('button', { name: 'Reply', exact: true });
  await replyButton.click();
  await page.getByRole('textbox').fill(REPLY);
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await replyButton.click();
  await expect(page.getByRole('textbox')).toHaveValue(REPLY);
});
