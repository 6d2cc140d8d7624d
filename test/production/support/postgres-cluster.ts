import { chown } from 'node:fs/promises';
import { join } from 'node:path';
import { createTemporaryDirectory, findFreePort, runChecked, startProcess } from './processes';

const NOBODY_ID = 65_534;

/** A PostgreSQL cluster of the test's own, which it may stop without a checkpoint. */
export async function createPostgresCluster() {
  const binDirectory = (await runChecked('pg_config', ['--bindir'])).trim();
  const dataDirectory = await createTemporaryDirectory();
  const port = await findFreePort();
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : null;
  if (owner) await chown(dataDirectory, owner.uid, owner.gid);
  const options = { ...owner, cwd: dataDirectory, env: { PGDATA: dataDirectory } };
  await runChecked(
    join(binDirectory, 'initdb'),
    ['--username=ponleu', '--auth=trust', '--encoding=UTF8', '--no-sync'],
    options,
  );
  return {
    url: `postgres://ponleu@127.0.0.1:${port}/postgres`,
    async startPostgres() {
      // SIGQUIT is an immediate shutdown, so the next start runs crash recovery.
      const postgres = startProcess(
        join(binDirectory, 'postgres'),
        ['-h', '127.0.0.1', '-p', String(port), '-k', ''],
        { ...options, killSignal: 'SIGQUIT' },
      );
      await postgres.waitForOutput('ready to accept connections');
      return postgres;
    },
  };
}
