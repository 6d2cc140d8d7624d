import { migrateDatabase } from '@ponleu/server/platform/database/migrate';
import { expect, test } from 'vitest';
import journal from '../../apps/server/migrations/meta/_journal.json';
import { runQuery } from '../../dev/postgres-server';
import { createEmptyDatabase } from '../support/empty-database';

test('servers that start together apply each migration once', async () => {
  const url = await createEmptyDatabase();
  await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(url)));
  expect(await runQuery(url, 'select hash from drizzle.__drizzle_migrations')).toHaveLength(
    journal.entries.length,
  );
});
