import getPort from 'get-port';
import { spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { onTestFinished } from 'vitest';

const POLL_INTERVAL_MS = 50;

export function findFreePort() {
  return getPort({ host: '127.0.0.1', reserve: true });
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'ponleu-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Starts a program that gets `killSignal` when the test ends. */
export function startProcess(
  command: string,
  args: string[],
  options: SpawnOptionsWithoutStdio = {},
) {
  const child = spawn(command, args, options);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  child.on(
    'error',
    (error) =>
      (output += `${error.message}. docs/operations.md lists the programs that these tests need.`),
  );
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve));
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  function stopProcess(signal = options.killSignal ?? 'SIGKILL') {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(async () => void (await stopProcess()));

  return {
    exitCode,
    stopProcess,
    getOutput: () => output,
    async waitForOutput(text: string) {
      while (!output.includes(text)) {
        if (!isRunning()) throw new Error(`Process exited early: command=${command}\n${output}`);
        await sleep(POLL_INTERVAL_MS);
      }
    },
  };
}

export async function runToExit(
  command: string,
  args: string[],
  options?: SpawnOptionsWithoutStdio,
) {
  const child = startProcess(command, args, options);
  return { exitCode: await child.exitCode, output: child.getOutput() };
}

/** Returns the output, and throws if the program fails. */
export async function runChecked(
  command: string,
  args: string[],
  options?: SpawnOptionsWithoutStdio,
) {
  const { exitCode, output } = await runToExit(command, args, options);
  if (exitCode !== 0)
    throw new Error(`Process failed: command=${command}, exitCode=${exitCode}\n${output}`);
  return output;
}
