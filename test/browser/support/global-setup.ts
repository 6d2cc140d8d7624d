import { DEV_APP_DIRECTORY, runExpo } from '../../../dev/expo-cli';
import { API_PREFIX, WEB_BUILD_DIRECTORY } from './web-server';

export default async function buildWebApp() {
  if (process.env.APP_URL) return;
  await runExpo(['export', '--platform', 'web', '--clear', '--output-dir', WEB_BUILD_DIRECTORY], {
    projectDirectory: DEV_APP_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: API_PREFIX },
  });
}
