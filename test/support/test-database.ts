import { migrateDatabase } from '@ponleu/server/platform/database/migrate';
import { randomBytes } from 'node:crypto';
import { escapeLiteral } from 'pg';
import { createDatabase, dropDatabase, getDatabaseUrl, runQuery } from '../../dev/postgres-server';

export async function createTestDatabase() {
  const name = `${process.env.TEST_DATABASE_PREFIX ?? 'ponleu_test'}_${randomBytes(4).toString('hex')}`;
  const url = getDatabaseUrl(name);
  await createDatabase(name);
  await migrateDatabase(url);
  return { url, drop: () => dropDatabase(name) };
}

/** A script that returns a newly migrated database to its present contents. */
async function buildResetScript(url: string) {
  const tables = await runQuery(url, "select tablename from pg_tables where schemaname = 'public'");
  const [{ holidays }] = await runQuery(
    url,
    'select json_agg(holidays)::text as holidays from holidays',
  );
  const names = tables.map(({ tablename }) => tablename);
  return [
    ...names.map((name) => `alter table ${name} disable trigger user`),
    // One statement, so that foreign keys are checked only after every table is empty.
    `with ${names.map((name) => `deleted_${name} as (delete from ${name})`).join(', ')} select`,
    ...names.map((name) => `alter table ${name} enable trigger user`),
    `insert into holidays select * from json_populate_recordset(null::holidays, ${escapeLiteral(holidays)})`,
  ].join(';');
}

const idleDatabases = [];

/** An empty database. Creating one takes longer than most tests, so a process reuses its own. */
export async function acquireTestDatabase() {
  if (idleDatabases.length > 0) return idleDatabases.pop();
  const { url } = await createTestDatabase();
  const resetScript = await buildResetScript(url);
  const database = {
    url,
    async release() {
      await runQuery(url, resetScript);
      idleDatabases.push(database);
    },
  };
  return database;
}
