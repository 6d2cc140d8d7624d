import { eq, sql } from 'drizzle-orm';
import type { Connection } from '../platform/database/sql';
import type { BorrowerStore } from './store';
import { profiles } from './tables';

export function createBorrowerStore(connection: Connection): BorrowerStore {
  const selectByUserId = connection
    .select()
    .from(profiles)
    .where(eq(profiles.userId, sql.placeholder('userId')))
    .prepare('select_profile');
  return {
    findProfile: async (userId) => (await selectByUserId.execute({ userId }))[0],
    async upsertProfile(profile) {
      await connection
        .insert(profiles)
        .values(profile)
        .onConflictDoUpdate({ target: profiles.userId, set: profile });
    },
    async setKycStatus(userId, kycStatus) {
      await connection.update(profiles).set({ kycStatus }).where(eq(profiles.userId, userId));
    },
    async deleteProfile(userId) {
      await connection.delete(profiles).where(eq(profiles.userId, userId));
    },
  };
}
