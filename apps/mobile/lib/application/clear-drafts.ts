import { clearKycData } from '@/lib/kyc/clear-kyc-data';
import { clearLoanDraft } from '@/store/loan-draft';

/** Erases what this device kept for an application that the server now holds. */
export function clearApplicationDrafts(userId: string): Promise<void> {
  clearLoanDraft();
  return clearKycData(userId);
}
