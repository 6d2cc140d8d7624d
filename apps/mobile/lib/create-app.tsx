import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clearDataOnSessionChange } from '@/lib/personal-data';
import { loadFonts } from '@/lib/platform/fonts';
import { subscribeToDeviceState } from '@/lib/query/query-client';
import { ServicesContext, type Services } from '@/lib/services';
import { restoreLanguage } from '@/store/language';
import { useServerClock } from '@/store/server-clock';
import { restoreSession, useSession } from '@/store/session';

/** A step that fails is reported, and the app starts with that step's defaults. */
async function loadStartupState({ crashReporter }: Services): Promise<void> {
  const results = await Promise.allSettled([
    loadFonts(),
    restoreLanguage(),
    restoreSession(),
    useServerClock.persist.rehydrate(),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') crashReporter.reportError(result.reason);
  }
}

/** Returns the root component. An entry point calls this once. */
export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  subscribeToDeviceState();
  clearDataOnSessionChange();
  useSession.subscribe(({ user }) =>
    services.crashReporter.setUser(user && { id: user.id, role: user.role }),
  );
  const startup = loadStartupState(services);

  return function App(): ReactNode {
    const [isReady, setIsReady] = useState(false);
    useEffect(() => void startup.then(() => setIsReady(true)), []);
    if (!isReady) return null;
    return (
      <View style={styles.root} onLayout={SplashScreen.hide}>
        <ServicesContext value={services}>
          <ExpoRoot context={require.context('../app')} />
        </ServicesContext>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
