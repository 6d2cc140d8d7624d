import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { copyClient, readPhotoFormat } from './support/clients';
import {
  createSettings,
  runEntryPoint,
  startEntryPoint,
  startScenarioServer,
  type Environment,
} from './support/installation';
import { createTemporaryDirectory, runChecked } from './support/processes';

/** Runs the first shell block under a heading of docs/operations.md. */
async function runDocumentedCommands(heading: string, settings: Environment, cwd: string) {
  const manual = await readFile(new URL('../../docs/operations.md', import.meta.url), 'utf8');
  const script = new RegExp(`### ${heading}\n.*?\`\`\`sh\n(.*?)\`\`\``, 's').exec(manual)?.[1];
  if (!script) throw new Error(`docs/operations.md has no shell block: heading=${heading}`);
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
