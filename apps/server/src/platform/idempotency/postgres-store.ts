import { and, eq, lt } from 'drizzle-orm';
import { prepareBulkInsert, type Connection } from '../database/sql';
import type { IdempotencyStore } from './store';
import { idempotencyKeys } from './tables';

export function createIdempotencyStore(connection: Connection): IdempotencyStore {
  return {
    async findKey(userId, key) {
      const [record] = await connection
        .select()
        .from(idempotencyKeys)
        .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key)));
      return record;
    },
    insertKeys: prepareBulkInsert(connection, idempotencyKeys),
    async deleteKeysBefore(cutoff) {
      await connection.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, cutoff));
    },
  };
}
