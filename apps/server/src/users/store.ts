import type { UserRecord } from './tables';

export interface UserStore {
  findUser(id: string): Promise<UserRecord | undefined>;
  findUsers(ids: readonly string[]): Promise<UserRecord[]>;
  /** Ignores deleted accounts. */
  findUserByPhone(phone: string): Promise<UserRecord | undefined>;
  /** Serializes changes to one borrower. Take this lock before any on an application or a loan. */
  lockUser(id: string): Promise<UserRecord | undefined>;
  insertUser(user: UserRecord): Promise<void>;
  updateUser(id: string, patch: Partial<UserRecord>): Promise<void>;
}
