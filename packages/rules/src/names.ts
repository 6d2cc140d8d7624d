import { removeInvisibleCharacters } from './text';

export type NameComparison = 'match' | 'word_order' | 'mismatch';

/** The comparison key of a name. An empty key means that the name is malformed. */
export function normalizeName(name: string): string {
  return removeInvisibleCharacters(name.normalize('NFKC')).replace(/\s/g, '').toUpperCase();
}

function sortWords(name: string): string {
  return name
    .split(/[\s\u200b]+/)
    .map(normalizeName)
    .sort()
    .join('');
}

/** Only 'match' passes. 'word_order' is a mismatch that deserves its own hint. */
export function compareNames(left: string, right: string): NameComparison {
  const leftKey = normalizeName(left);
  if (leftKey === '') return 'mismatch';
  if (leftKey === normalizeName(right)) return 'match';
  return sortWords(left) === sortWords(right) ? 'word_order' : 'mismatch';
}
