import type { IdempotencyStore } from '@ponleu/server/platform/idempotency/store';
import { idempotencyKeys } from '@ponleu/server/platform/idempotency/tables';
import type { MemoryTables } from './memory-tables';

export function createIdempotencyStore(tables: MemoryTables): IdempotencyStore {
  const findKey: IdempotencyStore['findKey'] = async (userId, key) =>
    tables.findRow(idempotencyKeys, (record) => record.userId === userId && record.key === key);
  return {
    findKey,
    async insertKeys(records) {
      for (const record of records) {
        if (await findKey(record.userId, record.key))
          throw new Error(`Duplicate idempotency key: key=${record.key}`);
        tables.insertRows(idempotencyKeys, [record]);
      }
    },
    deleteKeysBefore: async (cutoff) =>
      tables.deleteRows(idempotencyKeys, (record) => record.createdAt < cutoff),
  };
}
