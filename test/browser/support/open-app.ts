import { expect, type Page } from '@playwright/test';
import type { Language } from '@ponleu/contract';
import type { Credentials, UserClient } from '../../../dev/scenario/user-client';
import { loadTranslator } from './translations';
import { API_PREFIX } from './web-server';

const BLANK_PAGE_PATH = '/blank';
const ACCESS_TOKEN_LIFETIME_SECONDS = 900;

/** Any signed-in request makes the UserClient renew an expired token. */
async function getValidAccessToken(user: UserClient) {
  const response = await user.sendRequest('getHome', {});
  await response.arrayBuffer();
  return user.accessToken;
}

/**
 * A refresh token is valid once, so the page cannot hold the UserClient's. It gets a marker, and its
 * refreshes are answered with the UserClient's access token, however far the clock has moved.
 */
async function shareSession(page: Page, user: UserClient) {
  const refreshToken = `shared-session-${user.id}`;
  await page.route(`${API_PREFIX}/auth/refresh`, async (route) => {
    if (route.request().postDataJSON().refreshToken !== refreshToken) return route.fallback();
    const accessToken = await getValidAccessToken(user);
    await route.fulfill({
      json: { accessToken, refreshToken, expiresInSeconds: ACCESS_TOKEN_LIFETIME_SECONDS },
    });
  });
  const accessToken = await getValidAccessToken(user);
  return {
    user: { id: user.id, role: user.role, phone: user.phone },
    tokens: { accessToken, refreshToken, expiresAtMs: Number.MAX_SAFE_INTEGER },
  };
}

/** Opens the app as `user`, or signed out, by seeding the tab's storage. It survives a reload. */
export async function openApp(
  page: Page,
  user: UserClient | null,
  { path = '/', language = 'en' }: { path?: string; language?: Language } = {},
) {
  const session = user && (await shareSession(page, user));
  await page.route(BLANK_PAGE_PATH, (route) => route.fulfill({ contentType: 'text/html' }), {
    times: 1,
  });
  await page.goto(BLANK_PAGE_PATH);
  await page.evaluate(
    ({ session, language }) => {
      localStorage.setItem('ponleu.language', language);
      if (session) sessionStorage.setItem('ponleu.session', JSON.stringify(session));
      else sessionStorage.removeItem('ponleu.session');
    },
    { session, language },
  );
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}

/** Goes from the Welcome screen to the code screen, and returns its field. */
export async function requestCodeThroughUi(page: Page, phone: string, language: Language = 'en') {
  const t = loadTranslator(language);
  await page.getByRole('button', { name: t('auth.signIn'), exact: true }).click();
  await page.getByRole('textbox', { name: t('common.terms.phone') }).fill(phone);
  await page.getByRole('checkbox', { name: t('auth.phone.ownName') }).click();
  await page.getByRole('button', { name: t('auth.phone.sendCode') }).click();

  const smsCodeField = page.getByRole('textbox', { name: t('auth.code.label') });
  await smsCodeField.waitFor();
  return smsCodeField;
}

/**
 * Signs in from the Welcome screen, with a session of the page's own. A number gets one code a
 * minute, so advance the clock first if a UserClient has just signed in with the same credentials.
 */
export async function signInThroughUi(
  page: Page,
  { phone, readSmsCode, generateTotp }: Credentials,
  language: Language = 'en',
) {
  const t = loadTranslator(language);
  const smsCodeField = await requestCodeThroughUi(page, phone, language);
  await smsCodeField.fill(await readSmsCode());
  await expect(smsCodeField).toBeHidden();
  if (!generateTotp) return;

  const totpField = page.getByRole('textbox', { name: t('auth.authenticator.label') });
  await totpField.fill(generateTotp());
  await expect(totpField).toBeHidden();
}
