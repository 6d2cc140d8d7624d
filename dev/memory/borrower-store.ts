import type { BorrowerStore } from '@ponleu/server/borrowers/store';
import { profiles } from '@ponleu/server/borrowers/tables';
import type { MemoryTables } from './memory-tables';

export function createBorrowerStore(tables: MemoryTables): BorrowerStore {
  return {
    findProfile: async (userId) => tables.findRow(profiles, (row) => row.userId === userId),
    async upsertProfile(profile) {
      tables.deleteRows(profiles, (row) => row.userId === profile.userId);
      tables.insertRows(profiles, [profile]);
    },
    setKycStatus: async (userId, kycStatus) =>
      tables.updateRows(profiles, (row) => row.userId === userId, { kycStatus }),
    deleteProfile: async (userId) => tables.deleteRows(profiles, (row) => row.userId === userId),
  };
}
