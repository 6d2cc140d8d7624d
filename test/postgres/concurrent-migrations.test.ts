import { migrateDatabase } from '@ponleu/server/platform/database/migrate';
import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import journal from '../../apps/server/migrations/meta/_journal.json';
import { createDatabase, dropDatabase, getDatabaseUrl, runQuery } from '../../dev/postgres-server';

test('servers that start together apply each migration once', async () => {
  const databaseName = `ponleu_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  const url = getDatabaseUrl(databaseName);

  await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(url)));
  expect(await runQuery(url, 'select hash from drizzle.__drizzle_migrations')).toHaveLength(
    journal.entries.length,
  );
});
