import type { LoanStatus } from '@ponleu/rules';
import type { AgreementRecord, ApplicationRecord } from './tables';

export type ApplicationProgress = Pick<ApplicationRecord, 'id' | 'status' | 'decidedAt'>;

export interface ApplicationStore {
  findApplication(id: string): Promise<ApplicationRecord | undefined>;
  /** Lock the borrower first. */
  lockApplication(id: string): Promise<ApplicationRecord | undefined>;
  /** Newest first. */
  findBorrowerApplications(userId: string): Promise<ApplicationRecord[]>;
  insertApplication(application: ApplicationRecord): Promise<void>;
  updateApplication(id: string, patch: Partial<ApplicationRecord>): Promise<void>;

  /** Serializes the approvals of one ID number across accounts, until the transaction ends. */
  lockIdNumber(idNumber: string): Promise<void>;
  /** Every application of each other account that has applied with `idNumber`, in one snapshot. */
  findOtherAccountApplications(
    idNumber: string,
    excludedUserId: string,
  ): Promise<(ApplicationProgress & { loanStatus: LoanStatus | null })[]>;

  /** The applications whose stored status is 'approved'. */
  findApprovedApplications(): Promise<ApplicationProgress[]>;
  /** Skips an application whose stored status is no longer 'approved'. */
  markOffersExpired(ids: readonly string[]): Promise<void>;

  findAgreement(applicationId: string): Promise<AgreementRecord | undefined>;
  insertAgreement(agreement: AgreementRecord): Promise<void>;
}
