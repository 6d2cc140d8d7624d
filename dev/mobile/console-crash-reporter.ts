import type { CrashReporter, ReportedUser } from '@/lib/crash-reports/crash-reporter';

/** Stands in for Bugsnag. */
export function createConsoleCrashReporter(): CrashReporter {
  let currentUser: ReportedUser | null = null;
  return {
    setUser(user) {
      currentUser = user;
    },
    reportError: (error) => console.warn('Crash report', { user: currentUser }, error),
  };
}
