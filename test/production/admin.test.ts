import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { URI } from 'otpauth';
import { expect, test } from 'vitest';
import { UserClient } from '../../dev/scenario/user-client';
import { createEmptyDatabase } from '../support/empty-database';
import {
  createSettings,
  runAdmin,
  runEntryPoint,
  startScenarioServer,
} from './support/installation';
import { createTemporaryDirectory } from './support/processes';

test('"staff add" prints an authenticator with which the first officer signs in', async () => {
  const settings = await createSettings();
  const { server, scenario } = await startScenarioServer(settings);
  const output = await runAdmin(
    ['staff', 'add', '012 700 800', '--role', 'officer', '--name', 'SAMPLE OFFICER'],
    settings,
  );
  const authenticator = URI.parse(/otpauth:\S+/.exec(output)![0]);

  const phone = '+85512700800';
  const officer = new UserClient(server.url, {
    phone,
    readSmsCode: () => scenario.services.sms.getLatestCode(phone),
    generateTotp: () => authenticator.generate(),
  });
  await officer.signIn();
  expect(await officer.callRoute('listQueue', {})).toMatchObject({ items: [] });
});

test('the commands that use no secret need only DATABASE_URL', async () => {
  const settings = await createSettings();
  const { scenario } = await startScenarioServer(settings);
  const { borrower, loan } = await scenario.createActiveLoan();
  const { phone } = await scenario.getOfficer();
  const statementPath = join(await createTemporaryDirectory(), 'statement.csv');
  await writeFile(
    statementPath,
    `Date,Amount,Transaction ID,Remark\n${scenario.getToday()},5.00,900FT1,${loan.paymentRef}\n`,
  );
  const env = { DATABASE_URL: settings.DATABASE_URL };

  await runAdmin(['import-statement', statementPath, '--commit'], env);
  expect((await borrower.callRoute('getLoan', { params: { id: loan.id } })).payments).toHaveLength(
    1,
  );
  await runAdmin(['verify'], env);
  await runAdmin(['staff', 'disable', phone], env);
  expect(await runAdmin(['staff', 'list'], env)).toMatch(/officer +disabled/);
  await runAdmin(['sign-out', borrower.phone], env);
  borrower.renewsTokens = false;
  expect((await borrower.getRefusal('getHome', {})).status).toBe(401);
});

test('a command on an empty database says to migrate', async () => {
  expect(
    await runEntryPoint('admin', ['staff', 'list'], { DATABASE_URL: await createEmptyDatabase() }),
  ).toEqual({
    exitCode: 1,
    output: expect.stringContaining('npm run admin -- migrate'),
  });
});

test("settings are read from the working directory's .env", async () => {
  const directory = await createTemporaryDirectory();
  await writeFile(
    join(directory, '.env'),
    `AUTH_SECRET=\nDATABASE_URL=${await createEmptyDatabase()}\n`,
  );
  expect(await runEntryPoint('admin', ['migrate'], {}, directory)).toMatchObject({ exitCode: 0 });
});
