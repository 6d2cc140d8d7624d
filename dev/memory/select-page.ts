import type { PageKey, PageRequest, SortDirection } from '@ponleu/server/platform/pagination';

function compareKeys(left: PageKey, right: PageKey): number {
  return left.at.getTime() - right.at.getTime() || left.id.localeCompare(right.id);
}

/** The in-memory counterpart of buildKeyset with a LIMIT. */
export function selectPage<Row>(
  rows: Row[],
  { after, limit }: PageRequest,
  direction: SortDirection,
  getKey: (row: Row) => PageKey,
): Row[] {
  const sign = direction === 'asc' ? 1 : -1;
  return rows
    .filter((row) => !after || sign * compareKeys(getKey(row), after) > 0)
    .sort((left, right) => sign * compareKeys(getKey(left), getKey(right)))
    .slice(0, limit);
}
