import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const SERVER_BUILD_DIRECTORY = fileURLToPath(
  new URL('../../../apps/server/dist', import.meta.url),
);
export const APP_BUILD_DIRECTORY = fileURLToPath(
  new URL('../../../apps/mobile/dist', import.meta.url),
);

export function setup() {
  if (!existsSync(SERVER_BUILD_DIRECTORY))
    throw new Error('The production build is missing. Run: npm run build');
}
