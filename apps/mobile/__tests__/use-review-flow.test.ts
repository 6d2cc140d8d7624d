import { act, renderHook } from '@testing-library/react-native';
import { useQueue } from '@/hooks/use-review';
import { useReviewFlow } from '@/hooks/use-review-flow';
import { createWrapper } from './support/render';

test('the next application is found past a page that awaits retakes', async () => {
  const firstPage = {
    items: [{ id: 'awaiting-retake', reviewerId: null, retakes: [{ kind: 'selfie' }] }],
    nextCursor: 'page-2',
  };
  const secondPage = {
    items: [{ id: 'available', reviewerId: null, retakes: [] }],
    nextCursor: null,
  };
  const callRoute = jest
    .fn()
    .mockImplementation(async (_name, { query }) => (query.cursor ? secondPage : firstPage));
  const onOpen = jest.fn();
  const { result } = renderHook(() => useReviewFlow(useQueue(), onOpen), {
    wrapper: createWrapper({ api: { callRoute } }),
  });

  await act(() => result.current.openNext({ tone: 'success', title: 'Approved' }));

  expect(onOpen).toHaveBeenCalledWith('available');
});
