import { idSchema, type Page, type PageQuery } from '@ponleu/contract';
import { Refusal } from './refusal';

export type SortDirection = 'asc' | 'desc';

/** The sort key of a row in a list. */
export interface PageKey {
  at: Date;
  id: string;
}

export interface PageRequest {
  after: PageKey | null;
  limit: number;
}

export function encodeCursor({ at, id }: PageKey): string {
  return Buffer.from(`${at.getTime()}:${id}`).toString('base64url');
}

function decodeCursor(cursor: string): PageKey {
  const [, epochMs, id] =
    /^(\d{1,14}):(.+)$/.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  const parsedId = idSchema.safeParse(id);
  if (!parsedId.success) throw new Refusal('invalid_cursor');
  return { at: new Date(Number(epochMs)), id: parsedId.data };
}

/** Loads one extra row to learn whether another page follows. */
export async function loadPage<Row>(
  { cursor, limit }: PageQuery,
  loadRows: (page: PageRequest) => Promise<Row[]>,
  getKey: (row: Row) => PageKey,
): Promise<Page<Row>> {
  const rows = await loadRows({
    after: cursor === undefined ? null : decodeCursor(cursor),
    limit: limit + 1,
  });
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: rows.length > limit && lastItem ? encodeCursor(getKey(lastItem)) : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, presentRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map((row) => presentRow(row)), nextCursor: page.nextCursor };
}
