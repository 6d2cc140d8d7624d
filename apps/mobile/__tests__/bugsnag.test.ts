import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { createBugsnagReporter } from '@/lib/crash-reports/bugsnag-reporter';
import { startBugsnagClient } from '@/lib/platform/bugsnag-client';

jest.mock('expo-secure-store');
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Bugsnag.start works once in a process. createClient builds the same client for each test.
jest.mock('@bugsnag/expo', () => ({
  start: (config: object) =>
    jest.requireActual('@bugsnag/expo').createClient({ ...config, logger: null }),
}));

const CONNECTION = {
  apiKey: '0'.repeat(32),
  endpoints: { notify: '/notify', sessions: '/sessions' },
};

const fetchMock = jest
  .spyOn(globalThis, 'fetch')
  .mockResolvedValue({ ok: true, text: async () => '' });

test("the phone's client sends the error class, user id and role without the message", async () => {
  const reporter = createBugsnagReporter(startBugsnagClient, CONNECTION);
  // The client delivers once NetInfo has reported a connection.
  await NetInfo.fetch();
  reporter.setUser({ id: 'user-1', role: 'borrower' });

  reporter.reportError(new TypeError('Invalid name: SAMPLE PRIVATE'));

  await waitFor(() => expect(fetchMock).toHaveBeenCalledTimes(1));
  const [, { body }] = fetchMock.mock.calls[0];
  expect(body).not.toContain('SAMPLE PRIVATE');
  expect(JSON.parse(body).events).toMatchObject([
    {
      exceptions: [{ errorClass: 'TypeError' }],
      user: { id: 'user-1' },
      metaData: { user: { role: 'borrower' } },
      request: { clientIp: '[REDACTED]' },
      breadcrumbs: [],
    },
  ]);
});

test('a SecureStore error inside the client does not stop the app from starting', () => {
  jest.mocked(SecureStore.getItem).mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value');
  });

  expect(startBugsnagClient(CONNECTION)).toBeNull();
});
