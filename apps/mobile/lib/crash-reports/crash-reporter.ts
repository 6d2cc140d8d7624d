import type { Role } from '@ponleu/contract';

/** All that a crash report says about the user. */
export interface ReportedUser {
  id: string;
  role: Role;
}

export interface CrashReporter {
  setUser(user: ReportedUser | null): void;
  /** For an error that the app caught. Unhandled errors are reported without a call. */
  reportError(error: Error): void;
}
