import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import StaffLayout from '@/app/(staff)/_layout';
import IndexRoute from '@/app/index';
import { goBack } from '@/lib/navigation';
import { useSession } from '@/store/session';

jest.mock('expo-haptics');

const EmptyScreen = () => null;

beforeEach(() => {
  useSession.setState({ user: { id: 'officer-1', role: 'officer', phone: '+85512300002' } });
  renderRouter({
    index: IndexRoute,
    '(staff)/_layout': StaffLayout,
    '(staff)/staff/more': EmptyScreen,
    '(staff)/staff/queue': EmptyScreen,
    '(staff)/staff/tickets': EmptyScreen,
    '(staff)/staff/loans/[id]': EmptyScreen,
    '(staff)/staff/borrowers/[id]': EmptyScreen,
  });
});

test('the app opens on the queue with no screen behind it', () => {
  expect(screen).toHavePathname('/staff/queue');
  expect(router.canGoBack()).toBe(false);
});

test('a tab opens its screen with haptic feedback', () => {
  fireEvent.press(screen.getByRole('tab', { name: 'More' }));

  expect(screen).toHavePathname('/staff/more');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each([
  [['/staff/tickets'], 'More'],
  [['/staff/tickets', '/staff/borrowers/owner'], 'More'],
  [['/staff/borrowers/owner'], 'Queue'],
])('after opening %j from the queue, the selected tab is %s', (paths, name) => {
  for (const path of paths) act(() => router.navigate(path));

  expect(screen.getByRole('tab', { name })).toBeSelected();
});

test('going back retraces each detail screen with its own id', () => {
  for (const path of ['/staff/loans/first', '/staff/borrowers/owner', '/staff/loans/second'])
    act(() => router.navigate(path));

  for (const expectedPath of ['/staff/borrowers/owner', '/staff/loans/first', '/staff/queue']) {
    act(goBack);
    expect(screen).toHavePathname(expectedPath);
  }
});
