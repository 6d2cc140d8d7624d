import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';
import { SetupError } from './setup-error';

const DEFAULT_DATABASE_URL = 'postgres://ponleu:ponleu@127.0.0.1:5432/ponleu_dev';
const CREATE_ROLE_COMMAND = `sudo -u postgres psql -c "CREATE ROLE ponleu LOGIN CREATEDB PASSWORD 'ponleu'"`;
const CONNECT_TIMEOUT_MS = 4000;

export function getDatabaseUrl(databaseName?: string): string {
  const text = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(text))
    throw new SetupError(`DATABASE_URL must be a URL, such as ${DEFAULT_DATABASE_URL}`);
  const url = new URL(text);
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

/** Throws a SetupError unless the server accepts the login and lets it create databases. */
export async function checkPostgresServer(): Promise<void> {
  const roles = await runQuery(
    getDatabaseUrl('postgres'),
    'select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)',
  );
  if (roles.length === 0)
    throw new SetupError(
      'The role in DATABASE_URL may not create databases. Give it CREATEDB with ALTER ROLE.',
    );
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
