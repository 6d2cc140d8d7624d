import { memo, useCallback, type ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { spacing } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { Header, type HeaderProps } from './header';
import { LoadMoreButton } from './load-more-button';
import { PageColumn } from './page-column';
import { QueryFallback, StaleNotice } from './query-view';
import { RecyclingList } from './recycling-list';
import { ScreenFrame } from './screen-frame';

export interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Return a memoized component, so that scrolling and polling redraw only changed rows. */
  renderItem: (item: Item) => ReactNode;
  getKey: (item: Item) => string;
  empty: EmptyStateProps;
  header?: HeaderProps;
  /** Shown between the header and the rows. */
  children?: ReactNode;
  isFullWidth?: boolean;
  /**
   * Scrolls faster by reusing a row's components for other items, so a row must hold no state of
   * its item. `renderItem` and `getKey` must keep their identity.
   */
  recyclesRows?: boolean;
}

type ListRowProps<Item> = Pick<PagedListProps<Item>, 'renderItem' | 'isFullWidth'> & { item: Item };

function ListRow<Item>({ item, renderItem, isFullWidth }: ListRowProps<Item>): ReactNode {
  return (
    <PageColumn isFullWidth={isFullWidth} style={styles.row}>
      {renderItem(item)}
    </PageColumn>
  );
}

// The cast restores the type parameter, which memo drops.
const MemoizedListRow = memo(ListRow) as typeof ListRow;

function WindowedList<Item>(props: FlatListProps<Item>): ReactNode {
  return <FlatList {...props} maxToRenderPerBatch={4} windowSize={7} />;
}

/** A virtualized list with its loading, empty, error and offline states. It pages as it scrolls. */
export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  empty,
  header,
  children,
  isFullWidth,
  recyclesRows,
}: PagedListProps<Item>): ReactNode {
  const refreshProps = usePullToRefresh(query.refetch);
  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  const renderRow = useCallback(
    ({ item }: { item: Item }) => (
      <MemoizedListRow item={item} renderItem={renderItem} isFullWidth={isFullWidth} />
    ),
    [isFullWidth, renderItem],
  );
  const List = recyclesRows ? RecyclingList<Item> : WindowedList<Item>;
  return (
    <List
      {...refreshProps}
      tabIndex={0}
      data={query.data}
      keyExtractor={getKey}
      renderItem={renderRow}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          {header && <Header {...header} isFullWidth={isFullWidth} />}
          <PageColumn
            isFullWidth={isFullWidth}
            style={[styles.top, Boolean(children) && styles.topWithContent]}
          >
            <StaleNotice query={query} />
            {children}
          </PageColumn>
        </>
      }
      ListEmptyComponent={query.data ? <EmptyState {...empty} /> : <QueryFallback query={query} />}
      ListFooterComponent={
        <PageColumn style={styles.bottom}>
          <LoadMoreButton query={query} />
        </PageColumn>
      }
    />
  );
}

export function ListScreen<Item>({
  footer,
  ...list
}: PagedListProps<Item> & { header: HeaderProps; footer?: ReactNode }): ReactNode {
  return (
    <ScreenFrame footer={footer}>
      <PagedList {...list} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: spacing.sm },
  topWithContent: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { paddingTop: spacing.sm },
  bottom: { paddingVertical: spacing.md },
});
