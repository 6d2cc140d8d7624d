import { FlashList, type FlashListProps } from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '@/constants/theme';
import { scheduleSiblingSort } from '@/lib/platform/reading-order';

/** FlashList's default on a phone. In a browser it would be twice as far. */
const DRAW_DISTANCE = 250;
const PREFETCH_SCREEN_COUNT = 2;
/** With position maintenance, a row that arrives at the top would be scrolled out of sight. */
const NO_POSITION_MAINTENANCE = { disabled: true };

interface RowProps<Item> {
  /** Must return a memoized component. */
  renderItem: (info: { item: Item }) => ReactElement;
  keyExtractor: (item: Item) => string;
}

interface CellProps extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

function Cell({ index, ref, ...props }: CellProps): ReactNode {
  useEffect(() => scheduleSiblingSort(ref.current), [index, ref]);
  return <View {...props} ref={ref} />;
}

/**
 * FlashList refills a screenful of cells in one task. Deferred, they render in interruptible slices,
 * and a cell that still holds its previous item is covered, so that it is not read or pressed.
 */
function DeferredRow<Item>({
  item,
  renderItem,
  keyExtractor,
}: RowProps<Item> & { item: Item }): ReactNode {
  const renderedItem = useDeferredValue(item);
  const isStale = keyExtractor(renderedItem) !== keyExtractor(item);
  return (
    <>
      {renderItem({ item: renderedItem })}
      {isStale && <View style={styles.cover} />}
    </>
  );
}

/** Reuses a row's components for other items. Both callbacks must keep their identity. */
export function RecyclingList<Item>({
  renderItem,
  keyExtractor,
  ListHeaderComponent,
  ListFooterComponent,
  ...props
}: RowProps<Item> & Omit<FlashListProps<Item>, keyof RowProps<Item>>): ReactNode {
  const renderDeferredRow = useCallback(
    ({ item }: { item: Item }) => (
      <DeferredRow item={item} renderItem={renderItem} keyExtractor={keyExtractor} />
    ),
    [keyExtractor, renderItem],
  );
  // A page arrives during a scroll, when these are out of sight.
  const header = useDeferredValue(ListHeaderComponent);
  const footer = useDeferredValue(ListFooterComponent);
  return (
    <FlashList
      {...props}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={renderDeferredRow}
      keyExtractor={keyExtractor}
      CellRendererComponent={Cell}
      drawDistance={DRAW_DISTANCE}
      onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.canvas },
});
