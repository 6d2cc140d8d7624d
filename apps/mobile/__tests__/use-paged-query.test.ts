import { act, renderHook } from '@testing-library/react-native';
import { LIST_POLL_INTERVAL_MS, usePagedQuery } from '@/hooks/use-paged-query';
import { createWrapper } from './support/render';

const INTERVAL_COUNT = 6;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([1, 3])(
  'polling %i loaded pages sends one request for each interval',
  async (pageCount) => {
    const callRoute = jest.fn().mockResolvedValue({ items: [], nextCursor: 'next' });
    const { result } = renderHook(() => usePagedQuery('listQueue', {}), {
      wrapper: createWrapper({ api: { callRoute } }),
    });
    await act(() => jest.advanceTimersByTimeAsync(0));
    for (let loadedCount = 1; loadedCount < pageCount; loadedCount += 1)
      await act(() => result.current.fetchNextPage());
    callRoute.mockClear();

    await act(() => jest.advanceTimersByTimeAsync((INTERVAL_COUNT + 0.5) * LIST_POLL_INTERVAL_MS));

    expect(callRoute).toHaveBeenCalledTimes(INTERVAL_COUNT);
  },
);
