import { and, eq, getTableColumns, isNull, lt, sql } from 'drizzle-orm';
import assert from 'node:assert';
import { profiles } from '../borrowers/tables';
import { batchCalls } from '../platform/batch-calls';
import { matchAny, type Connection } from '../platform/database/sql';
import { users } from '../users/tables';
import type { AuthStore } from './store';
import { authenticators, phoneChallenges, rateCounters, refreshTokens, sessions } from './tables';

/** Joins a session to its user, unless that user is disabled or deleted. */
export const isSessionUser = and(
  eq(users.id, sessions.userId),
  isNull(users.disabledAt),
  isNull(users.deletedAt),
);

export function createAuthStore(connection: Connection): AuthStore {
  const selectSessionUsers = connection
    .select({ sessionId: sessions.id, id: users.id, role: users.role })
    .from(sessions)
    .innerJoin(users, isSessionUser)
    .where(matchAny(sessions.id, 'sessionIds'))
    .prepare('select_session_users');
  return {
    async lockChallenge(initial) {
      const [challenge] = await connection
        .insert(phoneChallenges)
        .values(initial)
        .onConflictDoUpdate({
          target: phoneChallenges.phone,
          set: { expiresAt: initial.expiresAt },
        })
        .returning();
      assert(challenge);
      return challenge;
    },
    async updateChallenge(phone, patch) {
      await connection.update(phoneChallenges).set(patch).where(eq(phoneChallenges.phone, phone));
    },
    async addToCounter(counter) {
      const [sum] = await connection
        .insert(rateCounters)
        .values(counter)
        .onConflictDoUpdate({
          target: rateCounters.key,
          set: { count: sql`${rateCounters.count} + ${counter.count}` },
        })
        .returning();
      assert(sum);
      return sum.count;
    },
    findSessionUser: batchCalls(async (sessionIds) => {
      const rows = await selectSessionUsers.execute({ sessionIds });
      return sessionIds.map((sessionId) => rows.find((row) => row.sessionId === sessionId));
    }),
    async lockSession(id) {
      const [session] = await connection
        .select()
        .from(sessions)
        .where(eq(sessions.id, id))
        .for('update');
      return session;
    },
    async insertSession(session) {
      await connection.insert(sessions).values(session);
    },
    async updateSession(id, patch) {
      await connection.update(sessions).set(patch).where(eq(sessions.id, id));
    },
    async deleteSession(id) {
      await connection.delete(sessions).where(eq(sessions.id, id));
    },
    async deleteUserSessions(userId) {
      await connection.delete(sessions).where(eq(sessions.userId, userId));
    },
    async findRefreshToken(tokenHash) {
      const [token] = await connection
        .select()
        .from(refreshTokens)
        .where(eq(refreshTokens.tokenHash, tokenHash));
      return token;
    },
    async insertRefreshToken(token) {
      await connection.insert(refreshTokens).values(token);
    },
    async findAuthenticator(userId) {
      const [authenticator] = await connection
        .select()
        .from(authenticators)
        .where(eq(authenticators.userId, userId));
      return authenticator;
    },
    async saveAuthenticator(authenticator) {
      await connection
        .insert(authenticators)
        .values(authenticator)
        .onConflictDoUpdate({ target: authenticators.userId, set: authenticator });
    },
    // Exactly the staff have an authenticator, so the join avoids a scan of all users.
    listStaff: () =>
      connection
        .select(getTableColumns(users))
        .from(authenticators)
        .innerJoin(users, eq(users.id, authenticators.userId))
        .orderBy(users.createdAt, users.id),
    hasProfile: async (userId) =>
      (await connection.$count(profiles, eq(profiles.userId, userId))) > 0,
    async deleteExpiredRows(now) {
      for (const table of [phoneChallenges, rateCounters, sessions]) {
        await connection.delete(table).where(lt(table.expiresAt, now));
      }
    },
  };
}
