import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { getDatabaseUrl } from '../../dev/postgres-server';

const ENTRY_POINT = fileURLToPath(new URL('../../dev/main/dev.ts', import.meta.url));

/** A free port, and the address of a database that does not exist yet. */
export async function createDevEnvironment() {
  return {
    PORT: String(await getPort({ host: '127.0.0.1' })),
    DATABASE_URL: getDatabaseUrl(
      `${process.env.TEST_DATABASE_PREFIX}_${randomBytes(4).toString('hex')}`,
    ),
  };
}

/** Runs what `npm run dev:api` runs, until it is ready or has exited. */
export async function startDevProcess(env, args = []) {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_POINT, '--no-app', ...args], {
    env: { ...process.env, ...env },
  });
  let output = '';
  let hasExited = false;
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(() => (hasExited = true));
  while (!hasExited && !output.includes('Ctrl-C')) await sleep(50);
  const url = `http://127.0.0.1:${env.PORT}`;
  return {
    url,
    exitCode: child.exitCode,
    getOutput: () => output,
    fetchJson: async (path) => (await fetch(url + path)).json(),
    setClock: (now) =>
      fetch(`${url}/dev/clock`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ now }),
      }),
    async stop() {
      child.kill('SIGINT');
      await exit;
    },
  };
}
