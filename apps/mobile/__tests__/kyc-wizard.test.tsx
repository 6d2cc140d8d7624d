import type { Profile } from '@ponleu/contract';
import { getMonthStart, type DocumentSlot } from '@ponleu/rules';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { BackHandler } from 'react-native';
import { KycWizard } from '@/components/kyc/kyc-wizard';
import { UploadQueueRunner } from '@/components/kyc/upload-queue-runner';
import { useApiQuery } from '@/hooks/use-api-query';
import { listSlotStates } from '@/lib/kyc/slot-states';
import { resolveStep } from '@/lib/kyc/wizard-steps';
import { clearDraft, getDraftStore, type LocalPhoto } from '@/store/kyc-draft';
import { renderInApp, SAMPLE_BORROWER } from './support/render';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('./support/fake-file-system').fakeFileSystem,
);
jest.mock('expo-router', () => ({
  router: { setParams: jest.fn() },
  useLocalSearchParams: () => ({ step: 'bank' }),
}));

const PROFILE: Profile = {
  userId: SAMPLE_BORROWER.id,
  fullName: 'SAMPLE BOPHA',
  dob: '1996-08-23',
  idNumber: '070809101',
  idExpiry: '2034-03-09',
  employer: 'Sample Shoe Factory',
  monthlyIncomeUsd: '265.00',
  abaAccountNo: '000246810',
  abaHolderName: 'SAMPLE BOPHA',
  phoneOwnDeclared: true,
  creditLimitUsd: 50,
  kycStatus: 'incomplete',
  lockReason: null,
};

async function renderBankStep() {
  await clearDraft(SAMPLE_BORROWER.id);
  renderInApp(<KycWizard profile={PROFILE} states={[]} />);
  return screen.findByLabelText('Account holder name');
}

test('the hardware back button goes to the previous step', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent.changeText(await renderBankStep(), 'SAMPLE');
  // BackHandler calls the newest listener first, and stops at one that returns true.
  const listeners = addListener.mock.calls.map(([, listener]) => listener).reverse();
  await act(async () => listeners.some((listener) => listener()));
  expect(screen.getByLabelText('Employer')).toBeOnTheScreen();
});

test('a name mismatch shows from its first wrong letter', async () => {
  const holderField = await renderBankStep();
  fireEvent.changeText(holderField, 'sample bo');
  expect(screen.queryByText(/does not match/)).toBeNull();
  fireEvent.changeText(holderField, 'sample bor');
  expect(screen.getByText(/does not match/)).toBeOnTheScreen();
});

test('a stored income in riel opens the income step, which names the cause', async () => {
  await clearDraft(SAMPLE_BORROWER.id);
  renderInApp(<KycWizard profile={{ ...PROFILE, monthlyIncomeUsd: '800000.00' }} states={[]} />);

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText(/This looks like riel/)).toBeOnTheScreen();
});

test('sent photos are erased once Home shows an open application', async () => {
  function HomeLoader() {
    useApiQuery('getHome', {});
    return <UploadQueueRunner userId={SAMPLE_BORROWER.id} />;
  }
  const store = getDraftStore(SAMPLE_BORROWER.id);
  const slot = { kind: 'selfie', monthCovered: null } as const;
  store.setState({ photos: [{ id: 'photo', slot, status: 'sent', isKeptAfterUpload: true }] });
  const callRoute = jest.fn().mockResolvedValue({ application: { id: 'application' } });
  renderInApp(<HomeLoader />, { api: { callRoute } });
  await waitFor(() => expect(store.getState().photos).toEqual([]));
});

test.each([
  ['photos', null, {}, 'identity'],
  ['photos', PROFILE, { employer: '' }, 'income'],
  ['review', PROFILE, { employer: 'Sample Cafe' }, 'bank'],
  ['identity', PROFILE, {}, 'identity'],
  ['unknown', PROFILE, {}, 'photos'],
])('a link to %s skips no unsaved step (%#)', (requestedStep, profile, edits, expected) => {
  expect(resolveStep(requestedStep, profile, edits)).toBe(expected);
});

test('each photo taken for a missing slot leaves one fewer missing', () => {
  const today = '2027-01-11';
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: -9, max: 0 })), fc.nat(), (offsets, choice) => {
      const documents = offsets.map((offset): DocumentSlot => ({
        kind: 'statement',
        monthCovered: getMonthStart(today, offset),
      }));
      const photos: LocalPhoto[] = [];
      const listMissing = () =>
        listSlotStates(documents, photos, today).filter(({ status }) => status === 'missing');
      for (let missingCount = listMissing().length; missingCount > 0; missingCount -= 1) {
        const chosen = listMissing()[choice % missingCount];
        if (chosen)
          photos.push({
            id: String(missingCount),
            slot: chosen.slot,
            status: 'queued',
            isKeptAfterUpload: true,
          });
        expect(listMissing()).toHaveLength(missingCount - 1);
      }
    }),
    { seed: 1 },
  );
});
