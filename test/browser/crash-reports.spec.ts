import { build } from 'esbuild';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { expect, test as baseTest } from './support/fixtures';
import { openApp } from './support/open-app';

/** Points the page's Bugsnag client at a collector on loopback, and provides what it receives. */
const test = baseTest.extend<{ payloads: string[] }>({
  payloads: async ({ page }, provide) => {
    const payloads: string[] = [];
    const collector = createServer(async (request, response) => {
      if (request.method === 'POST') payloads.push(await text(request));
      response.writeHead(200, {
        'access-control-allow-origin': '*',
        'access-control-allow-headers': '*',
      });
      response.end();
    }).listen(0, '127.0.0.1');
    await once(collector, 'listening');
    const { outputFiles } = await build({
      entryPoints: [fileURLToPath(new URL('support/bugsnag-entry.ts', import.meta.url))],
      define: { COLLECTOR_URL: JSON.stringify(`http://127.0.0.1:${collector.address().port}`) },
      bundle: true,
      write: false,
    });
    await page.addInitScript(outputFiles[0].text);
    // The test throws in the page on purpose.
    page.removeAllListeners('pageerror');
    await provide(payloads);
    collector.closeAllConnections();
    collector.close();
  },
});

test('failures in mid-KYC are reported with the user id and role only', async ({
  page,
  server,
  payloads,
}) => {
  const borrower = await server.createBorrower();
  const profile = server.buildProfile({
    fullName: 'SAMPLE PRIVATE',
    idNumber: '918273645',
    abaAccountNo: '564738291',
  });
  await borrower.callRoute('saveProfile', { body: profile });
  await openApp(page, borrower, { path: '/kyc?step=photos' });
  await page.getByRole('button', { name: 'Open camera' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  const photoUri = await page.locator('img[src^="data:image"]').first().getAttribute('src');
  const uploadResponse = page.waitForResponse((response) => response.request().method() === 'POST');
  await page.getByRole('button', { name: 'Use photo' }).click();
  await uploadResponse;
  const personalValues = [
    profile.fullName,
    profile.idNumber,
    profile.abaAccountNo,
    borrower.phone.replace('+855', ''),
    borrower.accessToken,
    photoUri.slice(0, 60),
  ];

  await page.evaluate(
    ({ user, message }) => {
      window.crashReporter.setUser(user);
      console.log(message);
      history.replaceState(history.state, '', `?query=${message}`);
      window.crashReporter.reportError(new Error(message, { cause: new Error(message) }));
      void Promise.reject({ message, details: { name: message } });
      void Promise.reject(message);
      setTimeout(() => {
        throw new TypeError(message);
      });
    },
    { user: { id: borrower.id, role: borrower.role }, message: personalValues.join(' ') },
  );

  await expect.poll(() => payloads.length).toBe(4);
  for (const payload of payloads) {
    for (const value of personalValues) expect(payload).not.toContain(value);
    const [event] = JSON.parse(payload).events;
    expect({ ...event.user, ...event.metaData.user }).toEqual({
      id: borrower.id,
      role: 'borrower',
    });
    expect(event.breadcrumbs).toEqual([]);
    expect(event.request).toEqual({ clientIp: '[REDACTED]' });
  }
});
