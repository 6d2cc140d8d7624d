import { loadAuthenticator } from '@ponleu/server/auth/authenticator';
import { createContext } from '@ponleu/server/platform/context';
import { hash } from 'node:crypto';
import { expect } from 'vitest';
import { runQuery } from '../../dev/postgres-server';
import { test } from '../support/api-test';
import { requestCode } from '../support/sign-in';
import type { TestServer } from '../support/test-server';

async function dumpTable(server: TestServer, tableName: string) {
  const rows = await runQuery(server.databaseUrl!, `select * from ${tableName}`);
  expect(rows).toHaveLength(1);
  return JSON.stringify(rows);
}

test('a sign-in code is stored neither as text nor as an unkeyed hash', async ({ server }) => {
  const phone = server.generatePhone();
  const code = await requestCode(server, phone);
  const dump = await dumpTable(server, 'phone_challenges');
  for (const value of [
    `"${code}"`,
    hash('sha256', code, 'base64url'),
    hash('sha256', `${phone}:${code}`, 'base64url'),
  ]) {
    expect(dump).not.toContain(value);
  }
});

test('a refresh token is not stored as text', async ({ server }) => {
  const { refreshToken } = await server.createBorrower();
  expect(await dumpTable(server, 'refresh_tokens')).not.toContain(refreshToken);
});

test("an authenticator's secret can be read only with the root secret", async ({ server }) => {
  const { id } = await server.createStaff('officer');
  const { totp } = await loadAuthenticator(createContext(server.services), id);
  expect(await dumpTable(server, 'authenticators')).not.toContain(totp.secret.base32);
  const context = createContext({ ...server.services, authSecret: 'another-root-secret' });
  await expect(loadAuthenticator(context, id)).rejects.toThrow('unable to authenticate data');
});
