import type { Payout } from '@ponleu/contract';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { HolidaySheet } from '@/components/holidays/holiday-sheet';
import { PaymentFormSheet } from '@/components/payments/payment-form-sheet';
import { CancelPayoutSheet } from '@/components/payouts/cancel-payout-sheet';
import { MarkSentSheet } from '@/components/payouts/mark-sent-sheet';
import { TicketsScreen } from '@/components/tickets/tickets-screen';
import { useQueue } from '@/hooks/use-review';
import { useReviewFlow } from '@/hooks/use-review-flow';
import { NetworkError } from '@/lib/api/errors';
import { createWrapper, renderInApp } from './support/render';

const PAYOUT: Payout = {
  loanId: 'loan-1',
  borrowerName: 'SAMPLE DARA',
  principal: '50.00',
  paymentRef: 'SAMP1E00',
  signedAt: '2027-01-11T03:00:00.000Z',
  claim: null,
  account: null,
};

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe.each([
  {
    sheet: 'payment',
    label: 'Bank transaction ID',
    renderSheet: (onClose: () => void) => (
      <PaymentFormSheet initialValues={{}} onRecorded={jest.fn()} onClose={onClose} />
    ),
  },
  {
    sheet: 'disbursement',
    label: 'Bank transaction ID',
    renderSheet: (onClose: () => void) => (
      <MarkSentSheet payout={PAYOUT} onDone={jest.fn()} onClose={onClose} />
    ),
  },
  {
    sheet: 'cancellation',
    label: 'Reason',
    renderSheet: (onClose: () => void) => (
      <CancelPayoutSheet payout={PAYOUT} onDone={jest.fn()} onClose={onClose} />
    ),
  },
  {
    sheet: 'holiday',
    label: 'Name',
    renderSheet: (onClose: () => void) => (
      <HolidaySheet holiday={null} onSaved={jest.fn()} onClose={onClose} />
    ),
  },
])('the $sheet sheet', ({ label, renderSheet }) => {
  test('closes at once when nothing was typed', () => {
    const onClose = jest.fn();
    renderInApp(renderSheet(onClose));

    pressButton('Close');

    expect(onClose).toHaveBeenCalled();
  });

  test('keeps typed text when discarding is declined', () => {
    renderInApp(renderSheet(jest.fn()));
    fireEvent.changeText(screen.getByLabelText(label), 'TYPED');

    pressButton('Close');
    pressButton('Keep editing');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('TYPED');
  });
});

test("a failed reply refetches the ticket, so its sheet shows a colleague's reply", async () => {
  const createdAt = '2027-01-11T03:00:00.000Z';
  const borrower = { fullName: 'SAMPLE DARA', phone: '+85512300002', isDeleted: false };
  const ticket = {
    id: 'ticket-1',
    status: 'open',
    message: 'When is it due?',
    createdAt,
    borrower,
  };
  const buildPage = (replies: object[]) => ({ items: [{ ...ticket, replies }], nextCursor: null });
  const callRoute = jest
    .fn()
    .mockResolvedValueOnce(buildPage([]))
    .mockRejectedValueOnce(new NetworkError())
    .mockResolvedValue(buildPage([{ id: 'reply-1', message: 'On Friday.', createdAt }]));
  renderInApp(<TicketsScreen />, { api: { callRoute } });
  fireEvent.press(await screen.findByRole('button', { name: 'Reply' }));
  fireEvent.changeText(screen.getByLabelText('Your reply'), 'This week.');

  pressButton('Send reply');

  await waitFor(() => expect(screen.getAllByText('On Friday.')).toHaveLength(2));
});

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
