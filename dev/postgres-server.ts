import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://ponleu:ponleu@127.0.0.1:5432/ponleu_dev';
const CREATE_ROLE_COMMAND = `sudo -u postgres psql -c "CREATE ROLE ponleu LOGIN CREATEDB PASSWORD 'ponleu'"`;
const CONNECT_TIMEOUT_MS = 4000;

/** A problem with the developer's machine. Entry points print its message without a stack trace. */
export class SetupError extends Error {
  override name = 'SetupError';
}

export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName !== undefined) url.pathname = databaseName;
  return url.href;
}

function describeConnectionFailure(client: Client, error: unknown): string {
  const address = `${client.host}:${client.port}`;
  if (!(error instanceof DatabaseError)) {
    return `No PostgreSQL server answers at ${address}. Start one, or set DATABASE_URL to its address.`;
  }
  return `PostgreSQL at ${address} refused the login: ${error.message}\nSet DATABASE_URL to a role that may create databases, or create the default role:\n  ${CREATE_ROLE_COMMAND}`;
}

/** Runs one statement on a connection of its own. */
export async function runQuery<Row extends QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect().catch((cause: unknown) => {
    throw new SetupError(describeConnectionFailure(client, cause), { cause });
  });
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function checkPostgresServer(): Promise<void> {
  await runQuery(getDatabaseUrl('postgres'), 'select 1');
}

export async function hasDatabase(name: string): Promise<boolean> {
  return (
    (
      await runQuery(getDatabaseUrl('postgres'), 'select from pg_database where datname = $1', [
        name,
      ])
    ).length > 0
  );
}

export async function createDatabase(name: string): Promise<void> {
  await runQuery(
    getDatabaseUrl('postgres'),
    `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runQuery(getDatabaseUrl('postgres'), `drop database if exists ${escapeIdentifier(name)}`);
}
