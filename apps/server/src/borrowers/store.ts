import type { KycStatus } from '@ponleu/contract';
import type { ProfileRecord } from './tables';

export interface BorrowerStore {
  findProfile(userId: string): Promise<ProfileRecord | undefined>;
  upsertProfile(profile: ProfileRecord): Promise<void>;
  setKycStatus(userId: string, kycStatus: KycStatus): Promise<void>;
  deleteProfile(userId: string): Promise<void>;
}
