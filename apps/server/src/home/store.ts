import type { ApplicationRecord } from '../applications/tables';
import type { SessionLookup, SessionUser } from '../auth/store';
import type { ProfileRecord } from '../borrowers/tables';
import type { EntryRecord, LoanRecord } from '../loans/tables';
import type { MessageHeader } from '../messages/tables';
import type { NoticeRecord } from '../notices/tables';

export const RECENT_MESSAGE_COUNT = 2;

export interface HomeRecords extends SessionUser {
  profile: Pick<ProfileRecord, 'fullName' | 'kycStatus'> | null;
  settledOnTimeCount: number;
  refundDueCents: number;
  /** The oldest unsettled loan. */
  current: { loan: LoanRecord; entries: EntryRecord[]; notice: NoticeRecord | null } | null;
  lastApplication: Pick<ApplicationRecord, 'id' | 'status' | 'decidedAt'> | null;
  unreadCount: number;
  /** Newest first. */
  recentMessages: MessageHeader[];
}

export interface HomeStore {
  /** One round trip, the session check included: Home is by far the most frequent request. */
  findHomeRecords: SessionLookup<HomeRecords>;
}
