import type { AuthStore } from '@ponleu/server/auth/store';
import {
  authenticators,
  phoneChallenges,
  rateCounters,
  refreshTokens,
  sessions,
  type SessionRecord,
} from '@ponleu/server/auth/tables';
import { profiles } from '@ponleu/server/borrowers/tables';
import { users } from '@ponleu/server/users/tables';
import type { MemoryTables } from './memory-tables';

export function createAuthStore(tables: MemoryTables): AuthStore {
  function deleteSessions(predicate: (session: SessionRecord) => boolean): void {
    const sessionIds = tables.selectRows(sessions, predicate).map(({ id }) => id);
    tables.deleteRows(refreshTokens, ({ sessionId }) => sessionIds.includes(sessionId));
    tables.deleteRows(sessions, predicate);
  }

  return {
    async lockChallenge(initial) {
      const { phone, expiresAt } = initial;
      const challenge = {
        ...(tables.findRow(phoneChallenges, (row) => row.phone === phone) ?? initial),
        expiresAt,
      };
      tables.deleteRows(phoneChallenges, (row) => row.phone === phone);
      tables.insertRows(phoneChallenges, [challenge]);
      return challenge;
    },
    updateChallenge: async (phone, patch) =>
      tables.updateRows(phoneChallenges, (row) => row.phone === phone, patch),
    async addToCounter(counter) {
      const count =
        counter.count +
        (tables.findRow(rateCounters, ({ key }) => key === counter.key)?.count ?? 0);
      tables.deleteRows(rateCounters, ({ key }) => key === counter.key);
      tables.insertRows(rateCounters, [{ ...counter, count }]);
      return count;
    },
    async findSessionUser(sessionId) {
      const session = tables.findRow(sessions, ({ id }) => id === sessionId);
      return tables.findRow(
        users,
        (user) => user.id === session?.userId && !user.disabledAt && !user.deletedAt,
      );
    },
    lockSession: async (id) => tables.findRow(sessions, (session) => session.id === id),
    insertSession: async (session) => tables.insertRows(sessions, [session]),
    updateSession: async (id, patch) =>
      tables.updateRows(sessions, (session) => session.id === id, patch),
    deleteSession: async (id) => deleteSessions((session) => session.id === id),
    deleteUserSessions: async (userId) => deleteSessions((session) => session.userId === userId),
    findRefreshToken: async (tokenHash) =>
      tables.findRow(refreshTokens, (token) => token.tokenHash === tokenHash),
    insertRefreshToken: async (token) => tables.insertRows(refreshTokens, [token]),
    findAuthenticator: async (userId) =>
      tables.findRow(authenticators, (row) => row.userId === userId),
    async saveAuthenticator(authenticator) {
      tables.deleteRows(authenticators, ({ userId }) => userId === authenticator.userId);
      tables.insertRows(authenticators, [authenticator]);
    },
    listStaff: async () => tables.selectRows(users, ({ role }) => role !== 'borrower'),
    hasProfile: async (userId) =>
      tables.findRow(profiles, (profile) => profile.userId === userId) !== undefined,
    async deleteExpiredRows(now) {
      const isExpired = ({ expiresAt }: { expiresAt: Date }): boolean => expiresAt < now;
      tables.deleteRows(phoneChallenges, isExpired);
      tables.deleteRows(rateCounters, isExpired);
      deleteSessions(isExpired);
    },
  };
}
