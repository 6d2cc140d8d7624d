import { createLogger } from '@ponleu/server/platform/monitoring/logger';
import type { Services } from '@ponleu/server/platform/services';
import type { Database } from '@ponleu/server/stores';
import type { MovableClock } from './clock';
import { MemoryFileStore } from './memory-file-store';
import { SmsRecorder } from './sms-recorder';

export interface DevServices extends Services {
  clock: MovableClock;
  sms: SmsRecorder;
}

export function createDevServices(database: Database, clock: MovableClock): DevServices {
  return {
    database,
    clock,
    sms: new SmsRecorder(clock),
    files: new MemoryFileStore(),
    logger: createLogger('warn', process.stderr),
    // Whatever is reported is also logged.
    crashReporter: { reportError: () => undefined },
    authSecret: 'development-only-auth-secret-0123456789',
    dailySmsLimit: Number.MAX_SAFE_INTEGER,
    lender: {
      name: 'Ponleu Sample Lender',
      payTo: { accountNo: '000000001', accountName: 'PONLEU SAMPLE LENDER', khqr: null },
    },
  };
}
