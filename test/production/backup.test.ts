import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { copyClient, readPhotoFormat } from './support/clients';
import {
  createSettings,
  runEntryPoint,
  startEntryPoint,
  startScenarioServer,
  type Environment,
} from './support/installation';
import { readManualBlock } from './support/manual';
import { createTemporaryDirectory, runChecked } from './support/processes';

async function runDocumentedCommands(heading: string, settings: Environment, cwd: string) {
  const script = await readManualBlock(heading);
  await runChecked('sh', ['-euc', script], { cwd, env: { PATH: process.env.PATH, ...settings } });
}

test('a backup made as documented restores into an empty database and directory', async () => {
  const settings = await createSettings();
  const { scenario } = await startScenarioServer(settings);
  const { borrower, loan } = await scenario.createActiveLoan();
  const { loan: expectedLoan } = await scenario.recordPayment(loan, '12.34');
  const backupDirectory = await createTemporaryDirectory();
  await runDocumentedCommands('Back up', settings, backupDirectory);

  const restoredSettings = await createSettings({
    AUTH_SECRET: settings.AUTH_SECRET,
    PHOTO_KEY: settings.PHOTO_KEY,
  });
  await runDocumentedCommands('Restore', restoredSettings, backupDirectory);
  expect(await runEntryPoint('admin', ['verify'], restoredSettings)).toMatchObject({ exitCode: 0 });

  const { url } = await startEntryPoint('server', restoredSettings);
  const officer = copyClient(await scenario.getOfficer(), url);
  expect(await officer.callRoute('getLoan', { params: { id: loan.id } })).toMatchObject({
    balance: expectedLoan.balance,
    payments: [{ amount: '12.34' }],
  });
  expect(await readPhotoFormat(officer, copyClient(borrower, url))).toBe('jpeg');
});

test('only its owner can read a dump made as documented', async () => {
  const backupDirectory = await createTemporaryDirectory();
  await runDocumentedCommands('Back up', await createSettings(), backupDirectory);
  expect((await stat(join(backupDirectory, 'ponleu.dump'))).mode & 0o777).toBe(0o600);
});
