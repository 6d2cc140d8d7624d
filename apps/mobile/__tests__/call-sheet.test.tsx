import type { OverdueLoan } from '@ponleu/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { CallSheet } from '@/components/collections/call-sheet';
import { NetworkError } from '@/lib/api/errors';
import { renderInApp } from './support/render';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const LOAN = {
  id: 'loan-1',
  paymentRef: 'SAMP1E00',
  daysPastDue: 4,
  amountToClear: '19.75',
  contactsLeftToday: 3,
  paymentNotice: null,
  borrower: { id: 'borrower-1', fullName: 'SAMPLE DARA', phone: '+85512300002' },
} as OverdueLoan;

function confirmCall(callRoute: jest.Mock) {
  renderInApp(<CallSheet loan={LOAN} onClose={jest.fn()} />, { api: { callRoute } });
  fireEvent.press(screen.getByRole('button', { name: 'Log the call and dial' }));
}

beforeEach(() => {
  jest.mocked(openURL).mockReset().mockResolvedValue(true);
});

test("the dialler opens with the borrower's number once the call is logged", async () => {
  confirmCall(jest.fn().mockResolvedValue({ id: 'contact-1' }));
  await screen.findByText('Call logged');
  expect(openURL).toHaveBeenCalledWith('tel:+85512300002');
});

test('the dialler stays closed when the server does not answer', async () => {
  confirmCall(jest.fn().mockRejectedValue(new NetworkError()));
  await screen.findByText(/We could not reach Ponleu/);
  expect(openURL).not.toHaveBeenCalled();
});

test('a device with no dialler shows the number to call', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No handler for tel:'));
  confirmCall(jest.fn().mockResolvedValue({ id: 'contact-1' }));
  expect(await screen.findByText('012 300 002')).toBeOnTheScreen();
});
