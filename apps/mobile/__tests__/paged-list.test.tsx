import '@shopify/flash-list/jestSetup';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { ListScreen } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { NetworkError } from '@/lib/api/errors';
import { renderInApp } from './support/render';

function SampleList({ recyclesRows }: { recyclesRows: boolean }) {
  return (
    <ListScreen
      header={{ title: 'Sample list' }}
      query={usePagedQuery('listQueue', {}, { refetchInterval: false })}
      getKey={({ id }) => id}
      renderItem={({ id }) => <Text>{id}</Text>}
      empty={{ icon: 'task-alt', title: 'No rows', message: 'Come back later.' }}
      recyclesRows={recyclesRows}
    />
  );
}

function buildPage(...ids: string[]) {
  return { items: ids.map((id) => ({ id })), nextCursor: null };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([false, true])('with recyclesRows=%s', (recyclesRows) => {
  function renderList(callRoute: jest.Mock) {
    renderInApp(<SampleList recyclesRows={recyclesRows} />, { api: { callRoute } });
  }

  test('an empty list shows its header and its empty state', async () => {
    renderList(jest.fn().mockResolvedValue(buildPage()));

    expect(await screen.findByText('No rows')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Sample list' })).toBeVisible();
  });

  test('a failed load offers a retry', async () => {
    renderList(jest.fn().mockRejectedValue(new NetworkError('Connection failed')));

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  });

  test('a pull to refresh replaces the rows', async () => {
    renderList(
      jest
        .fn()
        .mockResolvedValueOnce(buildPage('row 1', 'row 2'))
        .mockResolvedValue(buildPage('row 3')),
    );
    await screen.findByText('row 2');

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('row 3')).toBeVisible();
    expect(screen.getAllByText(/^row/)).toHaveLength(1);
  });
});
