import { verifyBooks } from '@ponleu/server/books/verification/verify-books';
import { migrateDatabase } from '@ponleu/server/platform/database/migrate';
import { createPostgresDatabase } from '@ponleu/server/platform/database/postgres';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import journal from '../../apps/server/migrations/meta/_journal.json';
import { runQuery } from '../../dev/postgres-server';
import { createEmptyDatabase } from '../support/empty-database';

async function applyFirstMigrations(url: string, migrationCount: number) {
  const directory = await mkdtemp(join(tmpdir(), 'ponleu-migrations-'));
  await cp(join(import.meta.dirname, '../../apps/server/migrations'), directory, {
    recursive: true,
  });
  const entries = journal.entries.slice(0, migrationCount);
  await writeFile(join(directory, 'meta/_journal.json'), JSON.stringify({ ...journal, entries }));
  const connection = drizzle(url);
  await migrate(connection, { migrationsFolder: directory });
  await connection.$client.end();
  await rm(directory, { recursive: true });
}

async function createDatabaseAt0001() {
  const url = await createEmptyDatabase();
  await applyFirstMigrations(url, 2);
  await runQuery(
    url,
    await readFile(join(import.meta.dirname, 'fixtures/data-at-0001.sql'), 'utf8'),
  );
  return url;
}

async function readAllRows(url: string) {
  const tables = await runQuery(url, "select tablename from pg_tables where schemaname = 'public'");
  const rowsByTable = {};
  for (const { tablename } of tables)
    rowsByTable[tablename] = await runQuery(url, `select * from ${tablename} order by 1, 2`);
  return rowsByTable;
}

test('servers that start together apply each migration once', async () => {
  const url = await createEmptyDatabase();
  await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(url)));
  expect(await runQuery(url, 'select hash from drizzle.__drizzle_migrations')).toHaveLength(
    journal.entries.length,
  );
});

describe('a database that was written at migration 0001', () => {
  test('keeps every row through the later migrations', async () => {
    const url = await createDatabaseAt0001();
    const expected = await readAllRows(url);

    await migrateDatabase(url);

    expect(await readAllRows(url)).toMatchObject(expected);
  });

  test('passes verify after them', async () => {
    const url = await createDatabaseAt0001();
    await migrateDatabase(url);
    const database = createPostgresDatabase({ url, onConnectionError: console.error });
    onTestFinished(() => database.close());

    expect(await verifyBooks(database, console.error)).toEqual({
      loanCount: 1,
      differenceCount: 0,
    });
  });
});
