import type { BrowserConfig, Client, Event } from '@bugsnag/browser';
import { ApiRefusal, NetworkError } from '@/lib/api/errors';
import type { CrashReporter, ReportedUser } from './crash-reporter';

const REDACTED = '[REDACTED]';

/** The clients attach a thrown value under these names. */
const UNSAFE_METADATA_SECTIONS = [
  'window onerror',
  'unhandledrejection handler',
  'unhandledRejection handler',
  'promise rejection tracking',
  'ErrorUtils globalHandler',
  'notify()',
  'error cause',
];

const PRIVACY_OPTIONS = {
  // Breadcrumbs record console output, URLs and the text of tapped controls.
  enabledBreadcrumbTypes: [],
  autoTrackSessions: false,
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
  for (const error of event.errors) {
    if (!hasSafeMessage) error.errorMessage = REDACTED;
    for (const frame of error.stacktrace) frame.file &&= frame.file.replace(/\?.*/, '');
  }
  for (const section of UNSAFE_METADATA_SECTIONS) event.clearMetadata(section);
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
