import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { ApiClient } from '../../dev/scenario/api-client';
import { startHttpRecorder } from '../support/http-recorder';
import { createSettings, runEntryPoint, startEntryPoint } from './support/installation';
import { findFreePort } from './support/processes';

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
