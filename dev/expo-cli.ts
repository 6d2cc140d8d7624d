import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const DEV_APP_DIRECTORY = fileURLToPath(new URL('mobile', import.meta.url));

// Without these, the CLI contacts Expo's servers and downloads a debugger.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

interface ExpoOptions {
  projectDirectory: string;
  env?: NodeJS.ProcessEnv;
  stdio?: StdioOptions;
}

export function spawnExpo(
  args: string[],
  { projectDirectory, env, stdio = ['ignore', 'ignore', 'inherit'] }: ExpoOptions,
): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    stdio,
  });
}

export async function runExpo(args: string[], options: ExpoOptions): Promise<void> {
  const [exitCode] = (await once(spawnExpo(args, options), 'exit')) as [number | null];
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed: exitCode=${exitCode}`);
}
