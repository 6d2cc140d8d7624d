import { LANGUAGES } from '@ponleu/contract';
import { MINUTE_MS } from '@ponleu/rules';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { openApp, requestCodeThroughUi } from './support/open-app';
import { loadTranslator } from './support/translations';

const PHONE = '+85512300777';

function convertToKhmerDigits(text: string) {
  return text.replace(/\d/g, (digit) => '០១២៣៤៥៦៧៨៩'[Number(digit)]);
}

function createWrongCode(code: string) {
  return code.slice(0, 5) + ((Number(code[5]) + 1) % 10);
}

for (const language of LANGUAGES) {
  const t = loadTranslator(language);

  test(`a new borrower signs in with Khmer digits and reaches Eligibility (${language})`, async ({
    page,
    server,
  }) => {
    await openApp(page, null, { language });
    await expect(page.getByText('$106.50').first()).toBeVisible();
    await checkScreen(page, `welcome-${language}`);

    await page.getByRole('button', { name: t('auth.signIn') }).click();
    await page.getByRole('textbox').fill(convertToKhmerDigits('012 300 777'));
    await page.getByRole('button', { name: t('auth.phone.sendCode') }).click();
    await expect(page.getByRole('alert')).toHaveText(t('auth.phone.ownNameRequired'));
    await checkScreen(page, `sign-in-${language}`);
    await page.getByRole('checkbox').click();
    await page.getByRole('button', { name: t('auth.phone.sendCode') }).click();

    const codeField = page.getByRole('textbox', { name: t('auth.code.label') });
    await expect(codeField).toBeFocused();
    await checkScreen(page, `code-${language}`);
    await codeField.fill(convertToKhmerDigits(server.services.sms.getLatestCode(PHONE)));

    await expect(page).toHaveURL('/eligibility');
    await page.getByRole('button', { name: t('common.goBack') }).click();
    await expect(page).toHaveURL('/home');
  });

  test(`staff reach the queue only with the right authenticator code (${language})`, async ({
    page,
    server,
  }) => {
    const { credentials } = await server.createStaff('officer');
    server.advanceTime(2 * MINUTE_MS);
    await openApp(page, null, { language });
    const smsCodeField = await requestCodeThroughUi(page, credentials.phone, language);
    await smsCodeField.fill(await credentials.readSmsCode());

    const totpField = page.getByRole('textbox', { name: t('auth.authenticator.label') });
    await totpField.fill(createWrongCode(credentials.generateTotp()));
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(page).toHaveURL('/authenticator');
    await checkScreen(page, `authenticator-${language}`);

    await totpField.fill(credentials.generateTotp());
    await expect(page).toHaveURL('/staff/queue');
  });
}

test('after a wrong code, pasting the whole SMS signs in', async ({ page, server }) => {
  const { sms } = server.services;
  await openApp(page, null);
  const codeField = await requestCodeThroughUi(page, PHONE);

  await codeField.fill(createWrongCode(sms.getLatestCode(PHONE)));
  await expect(page.getByRole('alert')).toContainText('This code is wrong');
  await codeField.fill(sms.listMessages(PHONE)[0].text);

  await expect(page).toHaveURL('/eligibility');
});

test('a new code can be sent once the countdown ends', async ({ page, server }) => {
  await page.clock.install();
  await openApp(page, null);
  await requestCodeThroughUi(page, PHONE);
  const resendButton = page.getByRole('button', { name: 'Send a new code' });
  await expect(resendButton).toBeDisabled();

  server.advanceTime(2 * MINUTE_MS);
  await page.clock.fastForward(2 * MINUTE_MS);
  await resendButton.click();

  await expect(resendButton).toHaveText(/in \d+ s/);
  expect(server.services.sms.listMessages(PHONE)).toHaveLength(2);
});

test('a code that was sent before the app restarted still signs in', async ({ page, server }) => {
  await openApp(page, null, { path: '/code' });
  await page.getByRole('textbox', { name: 'Phone number' }).fill(PHONE);
  await page.getByRole('checkbox').click();
  await server.anonymous.callRoute('requestOtp', { body: { phone: PHONE } });

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('button', { name: 'I already have a code' }).click();
  await page
    .getByRole('textbox', { name: 'Sign-in code' })
    .fill(server.services.sms.getLatestCode(PHONE));

  await expect(page).toHaveURL('/eligibility');
});

test.describe('on a device that is set to French', () => {
  test.use({ locale: 'fr-FR' });

  test('the app starts in Khmer and remembers a switch to English', async ({ page }) => {
    await page.goto('/');
    await expect(page).toHaveTitle('ពន្លឺ');

    await page.getByRole('button', { name: 'English' }).click();
    await expect(page).toHaveTitle('Ponleu');
    await page.reload();

    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  });
});
