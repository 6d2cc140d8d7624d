import { migrateDatabase } from '@ponleu/server/platform/database/migrate';
import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/postgres-server';

export async function createTestDatabase() {
  const name = `ponleu_test_${randomBytes(6).toString('hex')}`;
  const url = getDatabaseUrl(name);
  await createDatabase(name);
  await migrateDatabase(url);
  return { url, drop: () => dropDatabase(name) };
}
