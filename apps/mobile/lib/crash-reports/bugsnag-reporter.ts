import type { BrowserConfig, Client, Event } from '@bugsnag/browser';
import { ApiRefusal, NetworkError } from '@/lib/api/errors';
import type { CrashReporter, ReportedUser } from './crash-reporter';

const REDACTED = '[REDACTED]';

const PRIVACY_OPTIONS = {
  // Breadcrumbs record console output, URLs and the text of tapped controls.
  enabledBreadcrumbTypes: [],
  maxBreadcrumbs: 0,
  autoTrackSessions: false,
  // Matches every metadata key except `user` and `role`. The clients copy thrown values there.
  redactedKeys: [/^(?!(user|role)$)/],
  // Only the browser client has these three.
  collectUserIp: false,
  generateAnonymousId: false,
  trackInlineScripts: false,
} satisfies Partial<BrowserConfig>;

/** Leaves the error's class and stack, the device's model, and the user's id and role. */
function redactEvent(event: Event, user: ReportedUser | null): void {
  // Any other message can quote a value, and no pattern can recognize a name.
  const hasSafeMessage =
    event.originalError instanceof ApiRefusal || event.originalError instanceof NetworkError;
  for (const [index, error] of event.errors.entries()) {
    const isCause = index > 0;
    if (isCause || !hasSafeMessage) error.errorMessage = REDACTED;
    for (const frame of error.stacktrace) frame.file &&= frame.file.replace(/\?.*/, '');
  }
  // Bugsnag fills an empty clientIp or user id with the sender's IP address.
  event.request = { clientIp: REDACTED };
  event.setUser(user?.id ?? REDACTED);
  event.device.id = undefined;
  if (user) event.addMetadata('user', { role: user.role });
}

export function createBugsnagReporter(
  startClient: (config: BrowserConfig) => Client | null,
  connection: Pick<BrowserConfig, 'apiKey' | 'endpoints'>,
): CrashReporter {
  let currentUser: ReportedUser | null = null;
  const client = startClient({
    ...connection,
    ...PRIVACY_OPTIONS,
    onError: (event) => redactEvent(event, currentUser),
  });
  return {
    setUser(user) {
      currentUser = user;
    },
    reportError: (error) => client?.notify(error),
  };
}
