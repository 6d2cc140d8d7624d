import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { createQueryClient, subscribeToDeviceState } from '@/lib/query/query-client';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const ONE_HOUR_MS = 3_600_000;

/** Pulls with a refetch that stays pending, as a paused query's does. */
function startPull() {
  const { result } = renderHook(() => usePullToRefresh(() => new Promise(() => undefined)));
  act(() => result.current.onRefresh());
  return result;
}

afterEach(() => jest.useRealTimers());

test('a pull shows the spinner while its refetch is pending', () => {
  expect(startPull().current.refreshing).toBe(true);
});

test('the pull spinner stops when the connection drops', () => {
  const result = startPull();
  act(() => onlineManager.setOnline(false));
  expect(result.current.refreshing).toBe(false);
});

test.each(['getHome', 'getProfile', 'listDocuments'])(
  '%s stays cached while no screen observes it',
  (routeName) => {
    jest.useFakeTimers();
    const queryClient = createQueryClient();
    queryClient.setQueryData([routeName, {}], 'reply');
    jest.advanceTimersByTime(ONE_HOUR_MS);
    expect(queryClient.getQueryData([routeName, {}])).toBe('reply');
  },
);

test.each([
  [NetworkStateType.NONE, false],
  [NetworkStateType.UNKNOWN, true],
])('with isConnected=false and type=%s, isOnline is %s', async (type, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type, isConnected: false });

  await act(async () => subscribeToDeviceState());

  expect(onlineManager.isOnline()).toBe(expected);
});
