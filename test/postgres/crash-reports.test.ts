import { createBugsnagReporter } from '@ponleu/server/platform/monitoring/bugsnag-reporter';
import { createLogger } from '@ponleu/server/platform/monitoring/logger';
import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runQuery } from '../../dev/postgres-server';
import { createPhotoForm, renderBlankPhoto } from '../../dev/scenario/scenario';
import { startHttpRecorder } from '../support/http-recorder';
import { startTestServer } from '../support/test-server';

/** The production logger and the real Bugsnag client, which reports to a collector on loopback. */
async function startMonitoredServer() {
  const collector = await startHttpRecorder();
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => void logLines.push(line) });
  const crashReporter = createBugsnagReporter({
    apiKey: randomBytes(16).toString('hex'),
    endpoint: collector.url,
    processType: 'api',
    logger,
  });
  const server = await startTestServer({
    backend: 'postgres',
    services: { logger, crashReporter },
  });
  onTestFinished(() => server.close());

  const borrower = await server.createBorrower();
  const profile = server.buildProfile();
  const { fullName, dob, idNumber, abaAccountNo, employer } = profile;
  return {
    server,
    borrower,
    profile,
    logLines,
    privateValues: [
      fullName,
      dob,
      idNumber,
      abaAccountNo,
      employer,
      borrower.phone.slice(4),
      borrower.accessToken!,
      borrower.refreshToken,
    ],
    async readReports() {
      await crashReporter.flushReports();
      return collector.requests.map(({ body }) => body);
    },
  };
}

test.for([
  { failure: 'a constraint that lists the row', check: 'false', sqlState: '23514' },
  { failure: 'a cast that quotes the name', check: 'full_name::integer > 0', sqlState: '22P02' },
])('$failure is logged and reported without personal data', async ({ check, sqlState }) => {
  const { server, borrower, profile, logLines, privateValues, readReports } =
    await startMonitoredServer();
  await runQuery(
    server.databaseUrl!,
    `alter table profiles add constraint injected_failure check (${check})`,
  );
  // Later tests reuse this database.
  onTestFinished(async () => {
    await runQuery(server.databaseUrl!, 'alter table profiles drop constraint injected_failure');
  });
  expect((await borrower.getRefusal('saveProfile', { body: profile })).status).toBe(500);

  for (const output of [(await readReports()).join(), logLines.join()]) {
    expect(output).toContain(`SQLSTATE ${sqlState}`);
    expect(privateValues.filter((value) => output.includes(value))).toEqual([]);
  }
});

test("a failed upload is reported with the user's ID and role, and without the photo", async () => {
  const { server, borrower, profile, logLines, privateValues, readReports } =
    await startMonitoredServer();
  await borrower.callRoute('saveProfile', { body: profile });
  vi.spyOn(server.services.files, 'writeFile').mockImplementation(async (_path, content) => {
    throw Object.assign(new Error('Photo store is full'), {
      requestBody: content.toString('base64'),
    });
  });
  const rawBody = createPhotoForm({ kind: 'selfie', monthCovered: null }, await renderBlankPhoto());
  await borrower.getRefusal('uploadDocument', {}, { rawBody });

  const [report = ''] = await readReports();
  const [event] = JSON.parse(report).events;
  expect(event.exceptions[0].errorMessage).toBe('Photo store is full');
  expect([event.user, event.metaData, event.breadcrumbs, event.request]).toEqual([
    { id: borrower.id },
    { user: { role: 'borrower' } },
    [],
    {},
  ]);
  const jpegBase64Prefix = (await renderBlankPhoto()).subarray(0, 3).toString('base64');
  const output = report + logLines.join();
  expect([...privateValues, jpegBase64Prefix].filter((value) => output.includes(value))).toEqual(
    [],
  );
});

test('a request is logged once, with its ID and route pattern and without its URL', async () => {
  const { server, logLines, profile } = await startMonitoredServer();
  const response = await fetch(`${server.url}/loans/${profile.idNumber}?q=${profile.abaAccountNo}`);
  const reqId = response.headers.get('x-request-id');
  await expect
    .poll(() => logLines.map((line) => JSON.parse(line)).filter((line) => line.reqId === reqId))
    .toMatchObject([{ method: 'GET', route: '/loans/:id', status: 401 }]);
  expect(logLines.join()).not.toMatch(new RegExp(`${profile.idNumber}|${profile.abaAccountNo}`));
});
