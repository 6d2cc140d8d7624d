import { NavigationContainer } from '@react-navigation/native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Api } from '@/lib/api/api';
import { ServicesContext } from '@/lib/services';
import { useSession, type SessionUser } from '@/store/session';

export const SAMPLE_BORROWER: SessionUser = {
  id: '00000000-0000-4000-8000-000000000001',
  role: 'borrower',
  phone: '+85512300001',
};

interface RenderOptions {
  /** The API methods that the test expects to be called. The others reject. */
  api?: Partial<Api>;
  user?: SessionUser | null;
}

const Tabs = createBottomTabNavigator();

async function rejectCall(): Promise<never> {
  throw new Error('Unexpected API call');
}

/** Signs `user` in, and returns the providers of a focused screen, for `render` or `renderHook`. */
export function createWrapper({ api, user = SAMPLE_BORROWER }: RenderOptions = {}) {
  useSession.setState({ user });
  const services = {
    api: { callRoute: rejectCall, downloadFile: rejectCall, uploadDocument: rejectCall, ...api },
    crashReporter: { setUser: jest.fn(), reportError: jest.fn() },
  };
  // An infinite gcTime leaves no timer running after the test.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });
  return function Wrapper({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <NavigationContainer>
              <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
                <Tabs.Screen name="screen">{() => children}</Tabs.Screen>
              </Tabs.Navigator>
            </NavigationContainer>
          </QueryClientProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  };
}

export function renderInApp(element: ReactElement, options?: RenderOptions) {
  return render(element, { wrapper: createWrapper(options) });
}
