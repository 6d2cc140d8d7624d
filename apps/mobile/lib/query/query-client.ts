import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { AppState } from 'react-native';
import { isClientError } from '@/lib/api/errors';

const MAX_RETRY_COUNT = 2;

export function shouldRetry(failureCount: number, error: Error): boolean {
  return !isClientError(error) && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: shouldRetry } } });
  // Garbage collection of this query would also remove its persisted copy.
  queryClient.setQueryDefaults(['getHome'], { gcTime: Infinity });
  // The KYC wizard is unsubscribed while the camera is open, and may be offline when it returns.
  queryClient.setQueryDefaults(['getProfile'], { gcTime: Infinity });
  queryClient.setQueryDefaults(['listDocuments'], { gcTime: Infinity });
  return queryClient;
}

/** Ignores `isConnected`, which on Android is also false when the state cannot be read. */
function setOnlineStatus({ type }: NetworkState): void {
  onlineManager.setOnline(type !== NetworkStateType.NONE);
}

/** Makes queries pause while offline, and refetch on reconnection or a return to the app. */
export function subscribeToDeviceState(): void {
  addNetworkStateListener(setOnlineStatus);
  void getNetworkStateAsync().then(setOnlineStatus);
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // Android reports no network to a restricted background app, and sends no event when that ends.
    if (state === 'active') void getNetworkStateAsync().then(setOnlineStatus);
  });
}
