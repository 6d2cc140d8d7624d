import type { UserRecord } from '../users/tables';
import type {
  AuthenticatorRecord,
  ChallengeRecord,
  CounterRecord,
  RefreshTokenRecord,
  SessionRecord,
} from './tables';

export type SessionUser = Pick<UserRecord, 'id' | 'role'>;

/** Gives undefined when the session has ended, or its user is disabled or deleted. */
export type SessionLookup<User extends SessionUser> = (
  sessionId: string,
) => Promise<User | undefined>;

export interface AuthStore {
  /** Locks the number's row and sets its `expiresAt`, or inserts `initial` if it has none. */
  lockChallenge(initial: ChallengeRecord): Promise<ChallengeRecord>;
  updateChallenge(phone: string, patch: Partial<ChallengeRecord>): Promise<void>;
  /** Adds `count` to the counter with this key, and returns the sum. */
  addToCounter(counter: CounterRecord): Promise<number>;

  findSessionUser: SessionLookup<SessionUser>;
  lockSession(id: string): Promise<SessionRecord | undefined>;
  insertSession(session: SessionRecord): Promise<void>;
  updateSession(id: string, patch: Partial<SessionRecord>): Promise<void>;
  deleteSession(id: string): Promise<void>;
  deleteUserSessions(userId: string): Promise<void>;
  findRefreshToken(tokenHash: string): Promise<RefreshTokenRecord | undefined>;
  insertRefreshToken(token: RefreshTokenRecord): Promise<void>;

  /** The lock on the user also guards this row. */
  findAuthenticator(userId: string): Promise<AuthenticatorRecord | undefined>;
  saveAuthenticator(authenticator: AuthenticatorRecord): Promise<void>;
  /** Oldest first, disabled accounts included. */
  listStaff(): Promise<UserRecord[]>;
  hasProfile(userId: string): Promise<boolean>;

  /** Deletes the challenges, counters and sessions that expired before `now`. */
  deleteExpiredRows(now: Date): Promise<void>;
}
