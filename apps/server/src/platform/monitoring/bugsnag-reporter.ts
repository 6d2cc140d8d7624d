import Bugsnag from '@bugsnag/js';
import type { Logger } from 'pino';
import type { CrashReporter } from '../services';
import { redactError } from './redact-error';

export interface BugsnagOptions {
  apiKey: string;
  /** The event server of an on-premise Bugsnag. */
  endpoint?: string;
  processType: string;
  logger: Logger;
}

export interface BugsnagReporter extends CrashReporter {
  /** Resolves once every report has been delivered or has failed. */
  flushReports(): Promise<void>;
}

export function createBugsnagReporter({
  apiKey,
  endpoint,
  processType,
  logger,
}: BugsnagOptions): BugsnagReporter {
  const client = Bugsnag.createClient({
    apiKey,
    appType: processType,
    ...(endpoint && { endpoints: { notify: endpoint, sessions: endpoint } }),
    // Bugsnag's own handlers would send an unredacted error. The entry point reports crashes.
    autoDetectErrors: false,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
  });
  const deliveries = new Set<Promise<void>>();
  return {
    reportError(error, user) {
      const delivery = new Promise<void>((resolve) => {
        client.notify(
          redactError(error),
          (event) => {
            if (!user) return;
            event.setUser(user.id);
            event.addMetadata('user', { role: user.role });
          },
          (deliveryError: unknown) => {
            if (deliveryError)
              logger.warn({ err: deliveryError }, 'Crash report was not delivered');
            resolve();
          },
        );
      }).finally(() => deliveries.delete(delivery));
      deliveries.add(delivery);
    },
    async flushReports() {
      await Promise.all(deliveries);
    },
  };
}
