import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { LOGINS } from '../../dev/seed/logins';
import { APP_BUILD_DIRECTORY, SERVER_BUILD_DIRECTORY } from './support/require-build';

const DEV_DIRECTORY = fileURLToPath(new URL('../../dev', import.meta.url));

const DEV_MARKERS = [
  ...Object.values(LOGINS).map(({ phone }) => phone),
  '/dev/logins',
  '/dev/sms',
  '/dev/clock',
  '/dev/nightly',
  'development-only-auth-secret',
  'Ponleu Sample Lender',
  'SmsRecorder',
  'MemoryFileStore',
  'createMemoryDatabase',
  'createTickingClock',
  'createConsoleCrashReporter',
];

/** The markers that occur in the TypeScript, JavaScript or Hermes bytecode under `directory`. */
function findMarkers(directory: string, markers: readonly string[]) {
  const contents = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.(ts|js|hbc)$/.test(path))
    .map((path) => readFileSync(join(directory, path)));
  return markers.filter((marker) => contents.some((content) => content.includes(marker)));
}

test('every marker occurs in dev/', () => {
  expect(findMarkers(DEV_DIRECTORY, DEV_MARKERS)).toEqual(DEV_MARKERS);
});

test.for([
  { name: 'server', directory: SERVER_BUILD_DIRECTORY },
  ...['web', 'android', 'ios'].map((name) => ({
    name,
    directory: join(APP_BUILD_DIRECTORY, '_expo/static/js', name),
  })),
])('the $name bundle holds no test login, dev route or stand-in', ({ directory }) => {
  // The product's own path shows that the search can read this bundle.
  expect(findMarkers(directory, ['/auth/otp/request', ...DEV_MARKERS])).toEqual([
    '/auth/otp/request',
  ]);
});
