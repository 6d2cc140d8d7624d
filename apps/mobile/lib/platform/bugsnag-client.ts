/* eslint-disable @typescript-eslint/no-require-imports -- Each client throws on import on the other's platform. */
import type { BrowserBugsnagStatic, BrowserConfig, Client } from '@bugsnag/browser';
import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

export function startBugsnagClient(config: BrowserConfig): Client | null {
  if (Platform.OS === 'web') {
    const Bugsnag: BrowserBugsnagStatic = require('@bugsnag/browser');
    return Bugsnag.start(config);
  } else {
    const Bugsnag: typeof import('@bugsnag/expo').default = require('@bugsnag/expo');
    // Bugsnag uses NetInfo, which on iOS would poll a Google address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    try {
      return Bugsnag.start(config);
    } catch {
      // Bugsnag.start reads SecureStore, which can throw. The app must still open.
      return null;
    }
  }
}
