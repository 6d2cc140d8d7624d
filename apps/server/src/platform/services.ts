import type { PayTo, Role } from '@ponleu/contract';
import type { Logger } from 'pino';
import type { Database } from '../stores';

export interface Clock {
  getNow(): Date;
}

export interface SmsGateway {
  /** Resolves once the gateway has accepted the message, and rejects otherwise. */
  sendSms(sms: { to: string; text: string }): Promise<void>;
}

export interface FileStore {
  writeFile(path: string, content: Buffer): Promise<void>;
  /** Null when no file has this path. */
  readFile(path: string): Promise<Buffer | null>;
  /** Succeeds when no file has this path. */
  deleteFile(path: string): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown, user?: { id: string; role: Role }): void;
}

/** Everything that an entry point injects. */
export interface Services {
  database: Database;
  sms: SmsGateway;
  files: FileStore;
  clock: Clock;
  crashReporter: CrashReporter;
  logger: Logger;
  /** The root secret from which the token, code and authenticator keys are derived. */
  authSecret: string;
  /** The most sign-in SMS messages that all servers together send in a day. */
  dailySmsLimit: number;
  lender: { name: string; payTo: PayTo };
}
