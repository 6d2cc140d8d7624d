import { spawnSync } from 'node:child_process';
import type { TestServer } from './test-server';

/** Runs what `npm run admin` runs, with DATABASE_URL as its only setting. */
export function runAdmin({ databaseUrl }: TestServer, ...args: string[]) {
  return spawnSync(process.execPath, ['--import=tsx', 'apps/server/src/main/admin.ts', ...args], {
    env: { DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });
}
