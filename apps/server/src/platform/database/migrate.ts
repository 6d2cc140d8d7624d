import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { Client } from 'pg';

const MIGRATION_LOCK_ID = 7_016_530;

// Resolved through the package, because this module is at another depth in the built bundle.
const MIGRATIONS_DIRECTORY = join(
  dirname(createRequire(import.meta.url).resolve('@ponleu/server/package.json')),
  'migrations',
);

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(url: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5_000 });
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
