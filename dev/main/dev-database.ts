import { escapeIdentifier } from 'pg';
import { checkPostgresServer, createDatabase, hasDatabase, runQuery } from '../postgres-server';
import { SetupError } from '../setup-error';

/** The one row of dev.state, the table that marks a database as this entry point's own. */
interface DevState {
  id: string;
  /** Null until a seed has finished. */
  clockOffsetMs: number | null;
}

async function listTables(url: string, schema: string): Promise<string[]> {
  const rows = await runQuery<{ tablename: string }>(
    url,
    'select tablename from pg_tables where schemaname = $1',
    [schema],
  );
  return rows.map(({ tablename }) => tablename);
}

/** True for a database with no tables, or with Ponleu's tables and no user. */
async function isUnused(url: string): Promise<boolean> {
  const tables = await listTables(url, 'public');
  if (!tables.includes('loan_entries')) return tables.length === 0;
  return (await runQuery(url, 'select from users limit 1')).length === 0;
}

/** Creates and marks the database if it is missing or unused. Refuses any other unmarked one. */
export async function openDevDatabase(url: string): Promise<DevState> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  if (name === '') throw new SetupError('DATABASE_URL must end with the name of a database.');
  if (!(await hasDatabase(name))) {
    await checkPostgresServer();
    await createDatabase(name);
  }
  if (!(await listTables(url, 'dev')).includes('state')) {
    if (!(await isUnused(url))) {
      throw new SetupError(
        `The database "${name}" has users or tables that the dev seed did not create, so it may be a real one. Set DATABASE_URL to another database.`,
      );
    }
    await runQuery(
      url,
      'create schema dev; create table dev.state as select gen_random_uuid() as id, null::float8 as clock_offset_ms',
    );
  }
  const [state] = await runQuery<DevState>(
    url,
    'select id, clock_offset_ms as "clockOffsetMs" from dev.state',
  );
  if (!state) throw new SetupError(`dev.state is empty. Drop the database "${name}".`);
  return state;
}

export async function clearDevDatabase(url: string): Promise<void> {
  const dropStatements = (await listTables(url, 'public')).map(
    (name) => `drop table ${escapeIdentifier(name)} cascade`,
  );
  await runQuery(
    url,
    [
      ...dropStatements,
      'drop function if exists reject_modification',
      'drop schema if exists drizzle cascade',
      'update dev.state set clock_offset_ms = null',
    ].join(';'),
  );
}

export async function saveClockOffset(url: string, clockOffsetMs: number): Promise<void> {
  await runQuery(url, 'update dev.state set clock_offset_ms = $1', [clockOffsetMs]);
}
