import { clearApplicationDrafts } from '@/lib/application/clear-drafts';
import { clearDataOnSessionChange } from '@/lib/personal-data';
import { endSession, startSession, useSession } from '@/store/session';
import { fakeFiles } from './support/fake-file-system';

jest.mock('expo-secure-store');
jest.mock(
  'expo-file-system',
  () => jest.requireActual('./support/fake-file-system').fakeFileSystem,
);
jest.mock('@/lib/application/clear-drafts', () => ({ clearApplicationDrafts: jest.fn() }));
jest.mock('@/lib/platform/pdf-printer', () => ({ pdfPrinter: { clearCache: jest.fn() } }));

const TOKENS = {
  accessToken: 'access',
  refreshToken: 'refresh',
  expiresInSeconds: 900,
  isNew: false,
};

let unsubscribe: () => void;

async function signInBorrower(id: string) {
  await startSession({ id, role: 'borrower', phone: '+85512300001' }, TOKENS);
  // Lets the subscriber's storage calls finish.
  await new Promise(setImmediate);
}

beforeEach(async () => {
  useSession.setState(useSession.getInitialState());
  unsubscribe = clearDataOnSessionChange();
  await signInBorrower('first');
});

afterEach(() => unsubscribe());

test.each(['signed_out', 'deleted'] as const)(
  'endReason=%s erases the drafts',
  async (endReason) => {
    await endSession(endReason);

    expect(clearApplicationDrafts).toHaveBeenCalledWith('first');
  },
);

test('drafts outlast an expired session when the same borrower returns', async () => {
  await endSession('expired');
  await signInBorrower('first');

  expect(clearApplicationDrafts).not.toHaveBeenCalled();
});

test("an expired session's drafts are erased when another borrower signs in", async () => {
  await endSession('expired');
  await signInBorrower('second');

  expect(jest.mocked(clearApplicationDrafts).mock.calls).toEqual([['first']]);
});

test("an officer's last export is erased when the session ends", async () => {
  useSession.setState({ user: { id: 'officer', role: 'officer', phone: '+85512300002' } });
  fakeFiles.set('file:///cache/exports/loans.csv', 'SAMPLE DARA');

  await endSession('signed_out');

  expect(fakeFiles.size).toBe(0);
});
