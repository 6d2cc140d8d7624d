import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useCommand } from '@/hooks/use-command';
import { NetworkError } from '@/lib/api/errors';
import { createWrapper } from './support/render';

const REQUEST = { body: { amountUsd: 20, termMonths: 2 } } as const;

function renderCommand() {
  const callRoute = jest.fn().mockResolvedValue({});
  const { result } = renderHook(() => useCommand('submitApplication'), {
    wrapper: createWrapper({ api: { callRoute } }),
  });
  return {
    callRoute,
    listKeys: () => callRoute.mock.calls.map(([, , options]) => options.idempotencyKey),
    /** Sends all requests in one tick, then waits until the command is idle. */
    async sendRequests(...requests: object[]) {
      await act(async () => requests.forEach((request) => result.current.sendRequest(request)));
      await waitFor(() => expect(result.current.isPending).toBe(false));
    },
  };
}

test('a double tap sends one request', async () => {
  const { callRoute, sendRequests } = renderCommand();

  await sendRequests(REQUEST, REQUEST);

  expect(callRoute).toHaveBeenCalledTimes(1);
});

test('a retry after a lost reply reuses the idempotency key', async () => {
  const { callRoute, sendRequests, listKeys } = renderCommand();
  callRoute.mockRejectedValueOnce(new NetworkError());

  await sendRequests(REQUEST);
  await sendRequests(REQUEST);

  const [firstKey] = listKeys();
  expect(listKeys()).toEqual([expect.any(String), firstKey]);
});

test('a changed request after a failure gets a new key', async () => {
  const { callRoute, sendRequests, listKeys } = renderCommand();
  callRoute.mockRejectedValueOnce(new NetworkError());

  await sendRequests(REQUEST);
  await sendRequests({ body: { amountUsd: 25, termMonths: 2 } });

  expect(new Set(listKeys()).size).toBe(2);
});

test('the same request after a success gets a new key', async () => {
  const { sendRequests, listKeys } = renderCommand();

  await sendRequests(REQUEST);
  await sendRequests(REQUEST);

  expect(new Set(listKeys()).size).toBe(2);
});
