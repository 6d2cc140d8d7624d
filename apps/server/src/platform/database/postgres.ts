import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient, type QueryConfig, type QueryResult } from 'pg';
import { createPostgresStores } from '../../postgres-stores';
import type { Database, Stores } from '../../stores';
import { ConnectionError, isConflictError, isTransactionAborted } from './errors';
import type { Connection } from './sql';

const MAX_TRANSACTION_ATTEMPTS = 5;
const CONNECT_TIMEOUT_MS = 5_000;
/** A new connection must authenticate, and parse and plan each prepared statement again. */
const IDLE_TIMEOUT_MS = 300_000;
/** Far above the slowest report. It frees a connection whose server has stopped answering. */
const QUERY_TIMEOUT_MS = 120_000;

export interface PostgresOptions {
  url: string;
  poolSize?: number;
  /** Called when a connection breaks. The pool replaces it. */
  onConnectionError: (error: Error) => void;
}

/** Stores build their prepared statements when they are created, so each client keeps its own. */
interface ClientBinding {
  connection: Connection;
  stores: Stores;
}

function bindClient(client: PoolClient): ClientBinding {
  let lastError: unknown;
  // A statement that is pipelined behind a failed one rejects with that failure, because
  // Promise.all may report it first.
  const query = (config: QueryConfig, values: unknown[]): Promise<QueryResult> =>
    client.query(config, values).catch((error: unknown) => {
      if (!isTransactionAborted(error)) lastError = error;
      throw lastError;
    });
  const connection = drizzle({ client: { query } as PoolClient });
  return { connection, stores: createPostgresStores(connection) };
}

export function createPostgresDatabase({
  url,
  poolSize,
  onConnectionError,
}: PostgresOptions): Database {
  // With `pipeline`, statements that are started together share one round trip.
  const pool = new Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    pipeline: true,
  });
  pool.on('error', onConnectionError);
  const poolConnection = drizzle(pool);
  const bindings = new WeakMap<PoolClient, ClientBinding>();

  async function runOnce<Result>(
    beginStatement: string,
    work: (stores: Stores) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new ConnectionError('Could not connect to PostgreSQL', { cause });
    });
    // The pool listens only on idle clients, and an 'error' event without a listener is fatal.
    client.on('error', onConnectionError);
    const binding = bindings.get(client) ?? bindClient(client);
    bindings.set(client, binding);
    const { connection, stores } = binding;
    let isBroken = false;
    try {
      await connection.execute(sql.raw(beginStatement));
      const result = await work(stores);
      const { command } = await connection.execute(sql`commit`);
      // COMMIT of an aborted transaction succeeds with the tag ROLLBACK.
      if (command !== 'COMMIT') throw new Error(`Transaction was aborted: command=${command}`);
      return result;
    } catch (error) {
      await connection.execute(sql`rollback`).catch(() => (isBroken = true));
      throw error;
    } finally {
      client.off('error', onConnectionError);
      client.release(isBroken);
    }
  }

  return {
    stores: createPostgresStores(poolConnection),
    async runTransaction(work) {
      for (let attempt = 1; ; attempt += 1) {
        try {
          return await runOnce('begin', work);
        } catch (error) {
          if (attempt === MAX_TRANSACTION_ATTEMPTS || !isConflictError(error)) throw error;
        }
      }
    },
    readSnapshot: (work) => runOnce('begin isolation level repeatable read read only', work),
    async checkConnection() {
      await poolConnection.execute(sql`select 1`);
    },
    close: () => pool.end(),
  };
}
