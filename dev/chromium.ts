import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { SetupError } from './setup-error';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const APPLICATION_PATHS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [
        ...PATH.split(delimiter).flatMap((directory) =>
          EXECUTABLE_NAMES.map((name) => join(directory, name)),
        ),
        ...APPLICATION_PATHS,
      ];
  const path = candidates.find((candidate) => existsSync(candidate));
  if (!path)
    throw new SetupError(
      'No Chromium or Chrome was found. Install one, or set CHROMIUM_PATH to its executable.',
    );
  return path;
}
