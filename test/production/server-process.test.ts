import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, getDatabaseUrl, runQuery } from '../../dev/postgres-server';
import { ApiClient } from '../../dev/scenario/api-client';
import { createEmptyDatabase } from '../support/empty-database';
import { startHttpRecorder } from '../support/http-recorder';
import { startDatabaseProxy } from './support/database-proxy';
import { createSettings, runEntryPoint, startEntryPoint } from './support/installation';
import { findFreePort } from './support/processes';

/** An API server whose only connection is open, to a database that has stopped answering. */
async function startApiWithUnresponsiveDatabase() {
  const proxy = await startDatabaseProxy(await createEmptyDatabase());
  const settings = await createSettings({ DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: '1' });
  const api = await startEntryPoint('api', settings);
  await fetch(`${api.url}/health`);
  proxy.pauseForwarding();
  return api;
}

test('missing settings stop the start with their names', async () => {
  const { AUTH_SECRET, KANNEL_URL, LENDER_ABA_ACCOUNT_NO, ...settings } = await createSettings();
  const { exitCode, output } = await runEntryPoint('server', [], settings);
  expect(exitCode).toBe(1);
  expect(output.match(/\w+(?=: is not set)/g)).toEqual([
    'AUTH_SECRET',
    'KANNEL_URL',
    'LENDER_ABA_ACCOUNT_NO',
  ]);
});

test('invalid numbers stop the start with the expected form', async () => {
  const settings = await createSettings({ DAILY_SMS_LIMIT: '5,000', PORT: '70000' });
  const { output } = await runEntryPoint('server', [], settings);
  expect(output).toContain('DAILY_SMS_LIMIT: must be a positive integer, without separators');
  expect(output).toContain('PORT: must be an integer from 1 to 65535');
});

test('a database that cannot store Khmer stops the start with one line', async () => {
  const name = `ponleu_test_${randomBytes(6).toString('hex')}`;
  await runQuery(
    getDatabaseUrl('postgres'),
    `create database ${name} template template0 encoding 'LATIN1' locale 'C'`,
  );
  onTestFinished(() => dropDatabase(name));
  const settings = await createSettings({ DATABASE_URL: getDatabaseUrl(name), LOG_LEVEL: 'error' });
  expect(await runEntryPoint('server', [], settings)).toEqual({
    exitCode: 1,
    output: 'The database at DATABASE_URL cannot store Khmer. Create it with the encoding UTF8.\n',
  });
});

test('an unreachable database stops the start with one line', async () => {
  const address = `127.0.0.1:${await findFreePort()}`;
  const settings = await createSettings({
    DATABASE_URL: `postgres://sample:password@${address}/sample`,
    LOG_LEVEL: 'error',
  });
  expect(await runEntryPoint('server', [], settings)).toEqual({
    exitCode: 1,
    output: `PostgreSQL is not available at DATABASE_URL (connect ECONNREFUSED ${address})\n`,
  });
});

test('a taken port stops the start with its number', async () => {
  const { port } = new URL((await startHttpRecorder()).url);
  const { exitCode, output } = await runEntryPoint(
    'server',
    [],
    await createSettings({ PORT: port, METRICS_PORT: String(await findFreePort()) }),
  );
  expect(exitCode).toBe(1);
  expect(output).toContain(`address already in use 127.0.0.1:${port}`);
});

test('the public port serves neither the dev routes nor the metrics', async () => {
  const server = await startEntryPoint('server', await createSettings());
  for (const path of ['/dev', '/dev/logins', '/dev/sms', '/metrics'])
    expect((await fetch(server.url + path)).status, path).toBe(404);
  await expect
    .poll(server.readMetrics)
    .toContain(
      'ponleu_http_request_duration_seconds_count{method="GET",route="unmatched",status="404"} 4',
    );
});

test('the health check answers 503 while the database is unresponsive', async () => {
  const api = await startApiWithUnresponsiveDatabase();
  expect((await fetch(`${api.url}/health`)).status).toBe(503);
});

test('the metrics report an unresponsive database as down', async () => {
  const api = await startApiWithUnresponsiveDatabase();
  expect(await api.readMetrics()).toMatch(/^ponleu_database_up 0$/m);
});

test('SIGTERM lets a request in progress finish, and then the process exits cleanly', async () => {
  const gateway = await startHttpRecorder(async () => {
    void server.stopProcess('SIGTERM');
    await server.waitForOutput('Shutting down');
  });
  const server = await startEntryPoint('server', await createSettings({ KANNEL_URL: gateway.url }));
  const response = await new ApiClient(server.url).sendRequest('requestOtp', {
    body: { phone: '012700800' },
  });
  expect([response.status, await server.exitCode]).toEqual([200, 0]);
});

test('an uncaught error reaches Bugsnag, redacted, before the worker exits', async () => {
  const collector = await startHttpRecorder();
  const preload = `process.on('SIGWINCH', () => { throw new Error('Failed for +85512700800'); })`;
  const worker = await startEntryPoint(
    'worker',
    await createSettings({
      BUGSNAG_API_KEY: randomBytes(16).toString('hex'),
      BUGSNAG_ENDPOINT: collector.url,
      NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(preload)}`,
    }),
  );
  expect(await worker.stopProcess('SIGWINCH')).toBe(1);
  expect(collector.requests.flatMap(({ body }) => JSON.parse(body).events)).toMatchObject([
    { app: { type: 'worker' }, exceptions: [{ errorMessage: 'Failed for +[redacted]' }] },
  ]);
});
