import type { AuthStore } from '@ponleu/server/auth/store';
import type { MemoryTables } from './memory-tables';

export function createAuthStore(tables: MemoryTables): AuthStore {
  return {};
}
