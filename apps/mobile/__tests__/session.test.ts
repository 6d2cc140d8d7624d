import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import {
  completeSecondFactor,
  endSession,
  restoreSession,
  saveTokens,
  startSession,
  useSession,
} from '@/store/session';

jest.mock('expo-secure-store');

const BORROWER = { id: 'borrower-1', role: 'borrower', phone: '+85512300001' } as const;
const OFFICER = { id: 'officer-1', role: 'officer', phone: '+85512300002' } as const;
const TOKENS = {
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
  expiresInSeconds: 900,
  isNew: false,
};

const { getItemAsync, setItemAsync, deleteItemAsync } = jest.mocked(SecureStore);
const keystore = new Map<string, string>();

async function restartApp() {
  useSession.setState(useSession.getInitialState());
  await restoreSession();
  return useSession.getState();
}

beforeEach(() => {
  keystore.clear();
  getItemAsync.mockImplementation(async (key) => keystore.get(key) ?? null);
  setItemAsync.mockImplementation(async (key, value) => void keystore.set(key, value));
  deleteItemAsync.mockImplementation(async (key) => void keystore.delete(key));
});

test('a restart restores the user and the latest tokens from SecureStore alone', async () => {
  await startSession(BORROWER, TOKENS);
  await saveTokens({ ...TOKENS, refreshToken: 'refresh-2' });

  expect(await restartApp()).toMatchObject({
    user: BORROWER,
    tokens: { refreshToken: 'refresh-2' },
  });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('sign-out empties SecureStore', async () => {
  await startSession(BORROWER, TOKENS);
  await endSession('signed_out');

  expect(keystore.size).toBe(0);
});

test('a staff session is stored only after the second factor', async () => {
  await startSession(OFFICER, TOKENS);
  expect(keystore.size).toBe(0);

  await completeSecondFactor({ accessToken: 'access-2', expiresInSeconds: 900 });
  expect(await restartApp()).toMatchObject({
    user: OFFICER,
    tokens: { accessToken: 'access-2', refreshToken: 'refresh-1' },
  });
});

test('a SecureStore read error counts as signed out', async () => {
  await startSession(BORROWER, TOKENS);
  getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await restartApp()).toMatchObject({ user: null, tokens: null });
});

test.each(['{"user":', '{"user":{"role":"admin"}}'])(
  'the stored value %s counts as signed out',
  async (json) => {
    getItemAsync.mockResolvedValue(json);

    expect(await restartApp()).toMatchObject({ user: null, tokens: null });
  },
);

test('a SecureStore write error does not block sign-in', async () => {
  setItemAsync.mockRejectedValue(new Error('Keystore is unavailable'));
  await startSession(BORROWER, TOKENS);

  expect(useSession.getState().user).toEqual(BORROWER);
});
