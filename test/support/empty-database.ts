import { randomBytes } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/postgres-server';

/** Returns the URL of an unmigrated database, which is dropped when the test ends. */
export async function createEmptyDatabase() {
  const name = `ponleu_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  onTestFinished(() => dropDatabase(name));
  return getDatabaseUrl(name);
}
