import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ApiClient } from '../../dev/scenario/api-client';
import { createSettings, startEntryPoint, type Environment } from './support/installation';
import { configureKannel, startKannel } from './support/kannel';

const PHONE = '+85512700800';

async function startServerWithKannel(overrides: Environment = {}) {
  const config = await configureKannel();
  const settings = await createSettings({ ...config.settings, ...overrides });
  const [kannel, server] = await Promise.all([
    startKannel(config),
    startEntryPoint('server', settings),
  ]);
  return { config, kannel, server, client: new ApiClient(server.url) };
}

test.for([
  { language: 'km', pattern: /^លេខកូដផ្ទៀងផ្ទាត់ពន្លឺ៖ (\d{6}) សូមកុំប្រាប់អ្នកដទៃ។$/ },
  { language: 'en', pattern: /^Your Ponleu sign-in code is (\d{6})\. Do not tell it to anyone\.$/ },
] as const)(
  'a code in $language passes through Kannel intact and signs in',
  async ({ language, pattern }) => {
    const { kannel, client } = await startServerWithKannel();
    client.language = language;
    await client.callRoute('requestOtp', { body: { phone: PHONE } });
    await expect.poll(() => kannel.listDeliveredTexts(PHONE)).toHaveLength(1);

    const [text = ''] = kannel.listDeliveredTexts(PHONE);
    expect(text).toMatch(pattern);
    const code = text.replace(pattern, '$1');
    expect(await client.callRoute('verifyOtp', { body: { phone: PHONE, code } })).toMatchObject({
      role: 'borrower',
    });
  },
);

test("Kannel's log files hold neither the number nor the text", async () => {
  const { config, kannel, client } = await startServerWithKannel();
  client.language = 'en';
  await client.callRoute('requestOtp', { body: { phone: PHONE } });
  await expect.poll(() => kannel.listDeliveredTexts(PHONE)).toHaveLength(1);
  for (const fileName of ['bearerbox.log', 'smsbox.log']) {
    const log = await readFile(join(config.logDirectory, fileName), 'utf8');
    expect(log, fileName).not.toMatch(/12700800|sign-in code/);
  }
});

test('every digit of a code varies between requests', async () => {
  const { kannel, client } = await startServerWithKannel();
  const phones = Array.from({ length: 20 }, (_, index) => `+85512700${800 + index}`);
  for (const phone of phones) await client.callRoute('requestOtp', { body: { phone } });
  const listCodes = () =>
    phones.flatMap(kannel.listDeliveredTexts).map((text) => text.replace(/\D/g, ''));
  await expect.poll(listCodes).toHaveLength(phones.length);
  for (const digitIndex of [0, 1, 2, 3, 4, 5])
    expect(new Set(listCodes().map((code) => code[digitIndex])).size).toBeGreaterThan(1);
});

test('a wrong Kannel password gives 503, and a log line without the password or the number', async () => {
  const { server, client } = await startServerWithKannel({ KANNEL_PASSWORD: 'incorrect-password' });
  expect(await client.getRefusal('requestOtp', { body: { phone: PHONE } })).toMatchObject({
    status: 503,
    code: 'sms_unavailable',
  });
  await server.stopProcess('SIGTERM');
  expect(server.getOutput()).toContain('Kannel refused the SMS: status=403');
  expect(server.getOutput()).not.toMatch(/incorrect-password|12700800/);
});
