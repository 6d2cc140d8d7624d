import type { PayoutStore } from '@ponleu/server/payouts/store';
import type { MemoryTables } from './memory-tables';

export function createPayoutStore(tables: MemoryTables): PayoutStore {
  return {};
}
