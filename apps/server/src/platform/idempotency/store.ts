import type { IdempotencyRecord } from './tables';

export interface IdempotencyStore {
  findKey(userId: string, key: string): Promise<IdempotencyRecord | undefined>;
  /** Rejects when a user already has one of the keys. */
  insertKeys(records: readonly IdempotencyRecord[]): Promise<void>;
  deleteKeysBefore(cutoff: Date): Promise<void>;
}
