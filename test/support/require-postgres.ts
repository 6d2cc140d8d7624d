import { randomBytes } from 'node:crypto';
import {
  checkPostgresServer,
  dropDatabase,
  getDatabaseUrl,
  runQuery,
} from '../../dev/postgres-server';
import { exitWithError } from '../../dev/setup-error';

/** Stops the run if PostgreSQL is unusable. Returns the teardown, which drops the run's databases. */
export default async function setUpPostgres() {
  await checkPostgresServer().catch(exitWithError);
  const prefix =
    (process.env.TEST_DATABASE_PREFIX ??= `ponleu_test_${randomBytes(4).toString('hex')}`);
  return async () => {
    const databases = await runQuery(
      getDatabaseUrl('postgres'),
      'select datname from pg_database where starts_with(datname, $1)',
      [prefix],
    );
    for (const { datname } of databases) await dropDatabase(datname);
  };
}
