import { normalizeName } from '@ponleu/rules';
import type { Context } from '../platform/context';
import type { NameKeyRecord } from './tables';

// NFKC can expand a name past the size limit of an index entry.
const MAX_KEY_LENGTH = 60;

/** The form in which names are both stored and searched. */
export function createNameKey(name: string): string {
  return [...normalizeName(name)].slice(0, MAX_KEY_LENGTH).join('');
}

function listRotations(words: readonly string[]): string[] {
  return words.map((_word, index) => [...words.slice(index), ...words.slice(0, index)].join(' '));
}

/**
 * A key starts at each word and runs through the others, forwards or backwards. So a prefix search
 * finds a name by any word, and a name of up to three words in any order.
 */
export function createNameKeyRecords(userId: string, fullName: string): NameKeyRecord[] {
  const words = fullName.split(/[\s\u200b]+/);
  const orderings = [...listRotations(words), ...listRotations(words.toReversed())];
  const keys = [...new Set(orderings.map(createNameKey))].sort();
  return keys.map((key, index) => ({ key, userId, previousKey: keys[index - 1] ?? '' }));
}

/** Call it in the transaction that stores the profile, after the profile. */
export function indexBorrowerName(
  { stores }: Context,
  userId: string,
  fullName: string,
): Promise<void> {
  return stores.search.replaceNameKeys(userId, createNameKeyRecords(userId, fullName));
}
