import { idSchema, type Page, type RouteInput, type SearchResult } from '@ponleu/contract';
import type { Context } from '../platform/context';
import { Refusal, requireFound } from '../platform/refusal';
import type { Stores } from '../stores';
import { findIdentifierMatches, type Match } from './identifier-matches';
import { createNameKey } from './name-keys';
import type { SearchKey } from './store';

/** Identifier matches have this key, which sorts before every name. */
const IDENTIFIER_KEY = '';

function encodeCursor({ key, userId }: SearchKey): string {
  return Buffer.from(`${userId}:${key}`).toString('base64url');
}

function decodeCursor(cursor: string, text: string): SearchKey {
  const [, id, key = ''] =
    /^([^:]+):(\P{Cc}*)$/u.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  const { data: userId } = idSchema.safeParse(id);
  const isForText = key === IDENTIFIER_KEY || key.startsWith(createNameKey(text));
  if (!userId || !isForText) throw new Refusal('invalid_cursor');
  return { key, userId };
}

/** Identifier matches and then name matches. Returns at least `rowCount` if that many follow `after`. */
async function listMatches(
  stores: Stores,
  text: string,
  after: SearchKey | null,
  rowCount: number,
): Promise<(Match & SearchKey)[]> {
  const afterName = after?.key === IDENTIFIER_KEY ? null : after;
  const byIdentifier = await findIdentifierMatches(stores, text);
  const byName = await stores.search.listNameMatches(
    createNameKey(text),
    afterName,
    rowCount + byIdentifier.length,
  );
  return [
    ...byIdentifier
      .filter(({ userId }) => !afterName && userId > (after?.userId ?? ''))
      .map((match) => ({ ...match, key: IDENTIFIER_KEY })),
    ...byName
      .filter(({ userId }) => !byIdentifier.some((match) => match.userId === userId))
      .map((searchKey) => ({ ...searchKey, matchedBy: 'name' as const, loanId: null })),
  ];
}

export async function searchBorrowers(
  { stores }: Context,
  { query: { text, cursor, limit } }: RouteInput<'searchBorrowers'>,
): Promise<Page<SearchResult>> {
  const after = cursor === undefined ? null : decodeCursor(cursor, text);
  const matches = await listMatches(stores, text, after, limit + 1);
  const pageMatches = matches.slice(0, limit);
  const borrowers = await stores.search.findBorrowers(pageMatches.map(({ userId }) => userId));
  const lastMatch = pageMatches.at(-1);
  return {
    items: pageMatches.map(({ userId, matchedBy, loanId }) => ({
      ...requireFound(borrowers.get(userId)),
      matchedBy,
      loanId,
    })),
    nextCursor: matches.length > limit && lastMatch ? encodeCursor(lastMatch) : null,
  };
}
