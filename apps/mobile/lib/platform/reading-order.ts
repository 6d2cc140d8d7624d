import { Platform, type View } from 'react-native';

/** Longer than a row stays on screen during a fling, which therefore moves no element. */
const SORT_DELAY_MS = 250;

function sortSiblings(element: HTMLElement): void {
  const siblings = Array.from(element.parentElement?.children ?? []) as HTMLElement[];
  const sorted = [...siblings].sort((left, right) => left.offsetTop - right.offsetTop);
  if (sorted.every((sibling, index) => sibling === siblings[index])) return;
  // A moved element loses focus, so the others move around the focused one.
  const anchor = sorted.find((sibling) => sibling.contains(document.activeElement)) ?? element;
  const anchorIndex = sorted.indexOf(anchor);
  anchor.before(...sorted.slice(0, anchorIndex));
  anchor.after(...sorted.slice(anchorIndex + 1));
}

/**
 * Sorts `view` and its siblings from top to bottom in the document, whose order a browser's Tab key
 * and screen reader follow. A phone follows their positions. Returns the cancel function.
 */
export function scheduleSiblingSort(view: View | null): (() => void) | undefined {
  if (Platform.OS !== 'web' || !(view instanceof HTMLElement)) return undefined;
  const timer = setTimeout(() => sortSiblings(view), SORT_DELAY_MS);
  return () => clearTimeout(timer);
}
