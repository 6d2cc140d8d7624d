import type { BorrowerSummary } from '@ponleu/contract';
import type { Identity } from '../borrowers/tables';
import type { NameKeyRecord } from './tables';

export const MAX_IDENTITY_MATCHES = 50;

/** The sort key of a search result. */
export type SearchKey = Pick<NameKeyRecord, 'key' | 'userId'>;

export interface IdentityMatch {
  userId: string;
  hasSameIdNumber: boolean;
  hasSameAbaAccount: boolean;
}

export interface SearchStore {
  replaceNameKeys(userId: string, records: readonly NameKeyRecord[]): Promise<void>;
  /** Each borrower's first key that starts with `prefix`, ordered by key and then userId. */
  listNameMatches(prefix: string, after: SearchKey | null, limit: number): Promise<SearchKey[]>;
  /** Includes deleted accounts. */
  findBorrowerIdsByPhone(phone: string): Promise<string[]>;
  /** The newest accounts with an application that froze either number, deleted ones included. */
  findIdentityMatches(
    identity: Pick<Identity, 'idNumber' | 'abaAccountNo'>,
  ): Promise<IdentityMatch[]>;
  /** By ID, without staff. */
  findBorrowers(ids: readonly string[]): Promise<Map<string, BorrowerSummary>>;
}
