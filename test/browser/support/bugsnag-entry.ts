// Bundled into the page by crash-reports.spec.ts. The dev app has a stand-in reporter, so this adds
// the product's reporter and Bugsnag's real client beside it.
import Bugsnag from '@bugsnag/browser';
import { createBugsnagReporter } from '../../../apps/mobile/lib/crash-reports/bugsnag-reporter';

declare const COLLECTOR_URL: string;

window.crashReporter = createBugsnagReporter(Bugsnag.start, {
  apiKey: '0'.repeat(32),
  endpoints: { notify: COLLECTOR_URL, sessions: COLLECTOR_URL },
});
