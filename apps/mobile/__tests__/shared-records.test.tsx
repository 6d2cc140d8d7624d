import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PaymentsScreen } from '@/components/payments/payments-screen';
import { TicketsScreen } from '@/components/tickets/tickets-screen';
import { ApiRefusal, NetworkError } from '@/lib/api/errors';
import { renderInApp } from './support/render';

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

  fireEvent.press(screen.getByRole('button', { name: 'Send reply' }));

  await waitFor(() => expect(screen.getAllByText('On Friday.')).toHaveLength(2));
});

test('a refused dismissal stays on screen after its notice has left the list', async () => {
  let notices = [
    {
      id: 'notice-1',
      borrowerName: 'SAMPLE DARA',
      amount: '17.75',
      createdAt: '2027-01-11T03:00:00.000Z',
    },
  ];
  const callRoute = jest.fn().mockImplementation(async (name) => {
    if (name !== 'dismissNotice') return { items: name === 'listNotices' ? notices : [] };
    notices = [];
    throw new ApiRefusal(404, { code: 'not_found', message: 'This notice is gone.' });
  });
  renderInApp(<PaymentsScreen />, { api: { callRoute } });
  fireEvent.press(screen.getByRole('tab', { name: '“I have paid”' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss notice' }));

  await screen.findByText('No notices to check');
  expect(screen.getByText('This notice is gone.')).toBeOnTheScreen();
});
